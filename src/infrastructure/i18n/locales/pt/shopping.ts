import type { shopping as english } from '../en/shopping';

export const shopping: typeof english = {
  wishlist: {
    toggle: '{{code}} na lista de desejos',
    added: '{{code}} adicionado à lista de desejos',
    removed: '{{code}} removido da lista de desejos',
    title: 'Lista de desejos',
    add: 'Adicionar à lista de desejos',
    remove: 'Remover {{code}} da lista de desejos',
    tick: 'Comprei {{code}}',
  },
  title: 'Lista de compras',
  views: {
    items: 'Minha lista',
    buyNext: 'Sugestões',
    sets: 'Kits',
  },
  tickHint: 'Marque o que você já comprou ou recarregou.',
  empty: {
    title: 'Nada para comprar ainda',
    message:
      'Toque no coração dos marcadores que você quer. Os que estão acabando ou secos aparecem aqui sozinhos.',
    action: 'Ver sugestões',
  },
  refills: {
    title: 'Recargas',
    tick: 'Recarreguei {{code}}',
    refilled: '{{code}} está cheio de novo',
  },
  buyNext: {
    hint: 'O que mais acrescenta à sua coleção, começando pelo melhor.',
    loading: 'Comparando {{brand}} com seus marcadores…',
    nearest: {
      noGoodMatch: 'Você não tem nada parecido.',
      rough: 'Seu {{marker}} é só aproximado.',
      close: 'Seu {{marker}} é parecido, mas não igual.',
      nearIdentical: 'Pouco diferente do seu {{marker}}.',
    },
    improves_one: 'Aproxima você de mais {{count, number}} cor.',
    improves_other: 'Aproxima você de mais {{count, number}} cores.',
    noMarkers: {
      title: 'Adicione marcadores para ver sugestões',
      message: 'O Nibwise olha o que você tem e encontra as cores que mais acrescentariam.',
    },
    complete: {
      title: 'Você tem todas as cores {{brand}}',
      message: 'Escolha outra marca acima para ver o que ela acrescentaria.',
    },
    rank: 'Opção {{rank}}',
  },
  sets: {
    verdicts: {
      new: 'Novos',
      duplicate: 'Quase repetidos',
      owned: 'Você já tem',
    },
    like: 'Como o seu {{marker}}',
    bought: 'Comprei este kit',
    none: 'O catálogo não tem kits {{brand}}. Você ainda pode conferir os marcadores um a um.',
  },
};
