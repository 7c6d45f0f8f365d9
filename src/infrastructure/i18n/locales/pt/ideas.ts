import type { ideas as english } from '../en/ideas';

export const ideas: typeof english = {
  viewLabel: 'Visualização',
  views: {
    ideas: 'Ideias',
    diary: 'Diário',
  },
  categories: {
    all: 'Tudo',
    technique: 'Técnicas',
    challenge: 'Desafios',
    palettes: 'Paletas',
    favorites: 'Favoritas',
  },
  kinds: {
    technique: 'Técnica',
    challenge: 'Desafio',
  },
  levels: {
    easy: 'Fácil',
    medium: 'Médio',
    hard: 'Avançado',
  },
  duration: '{{minutes}} min',
  dailyIdea: 'Ideia do dia',
  collectionPalettes: {
    title: 'Paletas da sua coleção',
    hint: 'Novas a cada dia',
  },
  favorite: 'Favorita',
  noFavorites: {
    title: 'Nenhuma favorita ainda',
    message: 'Abra uma ideia e toque no coração para guardá-la aqui.',
    browse: 'Explorar ideias',
  },
  setup: {
    title: 'Estas são cores de exemplo',
    message: 'Adicione seus marcadores para ver cada ideia nas suas cores.',
  },
  steps: 'Etapas',
  yourMarkers: 'Seus marcadores',
  missingMarkers_one:
    'Falta {{count, number}} marcador para esta ideia. Sobreponha camadas secas para escurecer.',
  missingMarkers_other:
    'Faltam {{count, number}} marcadores para esta ideia. Sobreponha camadas secas para escurecer.',
  extraTools: {
    blender: 'Você também precisa de um blender incolor.',
    whitePen: 'Você também precisa de uma caneta gel branca.',
    fineliner: 'Você também precisa de uma caneta nanquim resistente a álcool.',
  },
  savePalette: 'Salvar paleta',
  openSavedPalette: 'Abrir paleta salva',
  openEasel: 'Abrir no cavalete',
  startDiaryEntry: 'Começar um registro no diário',
  notFound: {
    title: 'Ideia não encontrada',
    message: 'Este link leva a uma ideia que não existe nesta versão do app.',
    openDailyIdea: 'Ver a ideia de hoje',
  },
  widget: {
    openApp: 'Abrir o Nibwise',
    readFailed: 'Não foi possível carregar seus marcadores.',
  },
};
