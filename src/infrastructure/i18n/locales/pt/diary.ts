import type { diary as english } from '../en/diary';

export const diary: typeof english = {
  newEntry: 'Novo registro',
  markersUsed: 'Marcadores usados',
  notes: 'Anotações',
  empty: {
    title: 'Comece seu diário de desenho',
    message:
      'Guarde uma foto de cada obra com os marcadores que usou e reencontre essas cores quando quiser.',
  },
  placeholder: {
    title: 'Suas obras, de perto',
    message: 'Escolha um registro para ver as fotos, os marcadores e as anotações.',
  },
  entry: {
    title: 'Registro do diário',
    delete: 'Excluir registro',
    deleted: 'Registro excluído',
    missingTitle: 'Registro não encontrado',
    missingMessage: 'Este registro não está mais no seu diário.',
  },
  editor: {
    editTitle: 'Editar registro',
    title: 'Título',
    titlePlaceholder: 'O que você desenhou?',
    titleRequired: 'Dê um título à sua obra',
    notesPlaceholder: 'Papel, o que deu certo, o que tentar na próxima vez',
    saved: 'Salvo no seu diário',
  },
  date: {
    label: 'Data',
    today: 'Hoje',
    previousMonth: 'Mês anterior',
    nextMonth: 'Próximo mês',
  },
  hours: {
    label: 'Horas dedicadas',
    value: '{{hours}} h',
    hint: 'Opcional. Para uma hora e meia, digite {{example}}.',
    malformed: 'Digite um número como 2 ou {{example}}, com no máximo duas casas decimais',
    tooLarge: 'Digite no máximo {{limit}} horas',
  },
  rating: {
    label: 'Sua avaliação',
    value: '{{rating}} de 5 estrelas',
    clear: 'Remover avaliação',
  },
  photos: {
    label: 'Fotos',
    add: 'Adicionar foto',
    position: 'Foto {{number}} de {{total, number}}',
    cover: 'Capa',
    setCover: 'Usar como capa',
    privacy: 'Suas fotos ficam no seu aparelho',
    limit: 'Um registro aceita até {{limit}} fotos. Remova uma para adicionar outra.',
    openHint: 'Abre a foto em tela cheia',
    previous: 'Foto anterior',
    next: 'Próxima foto',
    zoomIn: 'Ampliar',
    zoomOut: 'Reduzir',
    missingMessage:
      'Não foi possível ler o arquivo. Edite o registro para adicionar a foto de novo.',
  },
  palettes: {
    open: 'De uma paleta',
    emptyTitle: 'Nenhuma paleta salva ainda',
    emptyMessage: 'Salve uma na aba Paletas e adicione aqui todos os marcadores dela com um toque.',
    backToEntry: 'Voltar ao registro',
  },
  metrics: {
    artworkCount: 'Obras',
    hours: 'Horas',
    averageRating: 'Nota média',
  },
  statistics: {
    title: 'Estatísticas',
    byMonth: 'Por mês',
    earlier: 'Meses anteriores',
    later: 'Meses seguintes',
    mostUsed: 'Marcadores mais usados',
    neverUsed: 'Nunca usados',
    artworkCount_one: '{{count, number}} obra',
    artworkCount_other: '{{count, number}} obras',
    noneUsed: 'Anote os marcadores nos seus registros para ver aqui os seus favoritos.',
    allUsed: 'Você já usou todos os seus marcadores.',
    noneOwned: 'Adicione seus marcadores para ver quais ainda falta experimentar.',
  },
};
