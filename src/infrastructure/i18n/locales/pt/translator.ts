import type { translator as english } from '../en/translator';

export const translator: typeof english = {
  title: 'Tradutor de receitas',
  source: {
    any: 'De qualquer marca',
    brand: 'De {{brand}}',
    detect: 'Detectar pelo texto',
  },
  target: {
    title: 'Traduzir para',
    any: 'Para meus marcadores',
    brand: 'Para meus {{brand}}',
    all: 'Todos os meus marcadores',
  },
  input: {
    label: 'Texto da receita',
    placeholder: 'Cole um tutorial ou digite códigos como E11, E13, E15',
    edit: 'Editar o texto da receita',
    clear: 'Limpar o texto',
    cleared: 'Texto apagado',
    nothingToPaste: 'Nada para colar. Copie uma receita primeiro.',
  },
  intro: {
    title: 'Siga qualquer tutorial',
    message:
      'Cole do jeito que está escrito. O Nibwise encontra os códigos e escolhe seu marcador mais parecido para cada etapa.',
    tryExample: 'Testar um exemplo',
    example: 'Pele: E11, E13 e E15\nCachecol: B02 / B05 / B18',
  },
  noMarkers: {
    title: 'Sem marcadores para a tradução',
    message: 'Adicione seus marcadores para seguir qualquer tutorial com suas cores.',
  },
  noCodes: {
    title: 'Nenhum marcador encontrado',
    message: 'Digite códigos ou nomes de cores, ou escolha outra marca acima.',
  },
  reading: 'Lendo a receita…',
  tooLong: 'O texto tem mais de {{limit}} caracteres. Cole só a parte da receita.',
  tooManyMarkers: 'A receita tem mais de {{limit}} marcadores. Traduza por partes.',
  ambiguous: {
    title: 'Para qual marca é a receita?',
    message: 'Ela serve para várias marcas, com cores diferentes.',
  },
  numbering: {
    title: 'Códigos Ohuhu antigos ou atuais?',
    message: 'A nova numeração da Ohuhu mudou a cor de {{codes}}.',
    current: 'Códigos atuais',
    old: 'Códigos antigos',
  },
  unknown: {
    title_one: '{{count, number}} código não reconhecido',
    title_other: '{{count, number}} códigos não reconhecidos',
    message: 'Toque em um código para indicar o marcador.',
    question: 'Qual marcador é {{code}}?',
    search: 'Buscar no catálogo',
  },
  missing: {
    title: 'Faltando',
    noMatch: 'Não sobrou marcador parecido para esta etapa',
    noBlender: 'Você não tem um blender com tinta',
    suggestion: 'Serviria',
  },
  warnings: {
    lighter: '{{code}} é mais claro que {{otherCode}}, mas esta etapa deveria ser mais escura.',
    darker: '{{code}} é mais escuro que {{otherCode}}, mas esta etapa deveria ser mais clara.',
    duplicate: '{{code}} já é usado para {{otherSourceCode}}.',
  },
  replaceHint: 'Toque em uma etapa para usar outro marcador.',
  replaceTitle: 'Seu marcador para {{brand}} {{code}}',
  saveAsRecipe: 'Salvar receita',
  saved: {
    matched: '{{marker}} no lugar de {{source}}',
    missing: 'Ainda sem marcador para {{source}}',
    original: 'Receita original',
  },
  resetReplacements: 'Voltar às melhores opções',
};
