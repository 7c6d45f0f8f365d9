import type { measuredColor as english } from '../en/measuredColor';

export const measuredColor: typeof english = {
  title: 'Medir {{code}}',
  offer: {
    title: 'Medir a cor real',
    withPhoto: 'Dois toques na foto da sua amostra',
    withoutPhoto: 'Fotografe uma amostra para resultados mais fiéis',
  },
  intro: {
    title: 'Fotografe sua amostra',
    message:
      'Pinte uma área em papel branco e deixe secar. Fotografe à luz do dia, com um pouco de papel limpo ao lado.',
    wholeChart: 'Medir uma cartela inteira',
  },
  newPhoto: 'Nova foto',
  paper: {
    title: 'Etapa 1 de 2: toque no papel',
    message: 'Escolha papel limpo bem ao lado da amostra.',
    redo: 'Tocar no papel de novo',
  },
  ink: {
    title: 'Etapa 2 de 2: toque na tinta',
    message: 'Escolha uma área uniforme, longe das bordas.',
  },
  empty: {
    title: 'Isso parece papel sem tinta',
    message: 'Toque na tinta. Se o primeiro toque foi na tinta, escolha o papel de novo.',
  },
  largeChange: {
    title: 'Mudança grande',
    message: 'Confira se é a amostra certa e se o primeiro toque foi em papel limpo.',
  },
  entered: 'Informado',
  difference: 'Diferença: {{deltaE}}',
  saveHint: 'Depois de salvar, todas as telas usam sua cor medida.',
  save: 'Salvar cor medida',
  saved_one: '{{count, number}} cor medida salva',
  saved_other: '{{count, number}} cores medidas salvas',
  inUse: 'Sua cor medida é usada em todo o app',
  measureAgain: 'Medir de novo',
  removed: 'Cor medida removida',
};
