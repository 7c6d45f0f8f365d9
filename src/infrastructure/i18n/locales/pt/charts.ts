import type { charts as english } from '../en/charts';

export const charts: typeof english = {
  title: 'Cartela de cores',
  chartNumber: 'Cartela {{number}}',
  pageNumber: 'Página {{number}} de {{total, number}}',
  pageCount_one: '{{count, number}} página',
  pageCount_other: '{{count, number}} páginas',
  preview: 'Prévia da página',
  previousPage: 'Página anterior',
  nextPage: 'Próxima página',
  style: 'Tipo de cartela',
  styles: {
    filled: 'Colorida',
    blank: 'Em branco',
  },
  styleHints: {
    filled:
      'Sua coleção num relance, para a mesa ou a loja. As cores impressas só se aproximam da tinta real.',
    blank:
      'Imprima só de um lado no seu papel de desenho. Pinte e fotografe para medir suas tintas.',
  },
  scope: 'Marcadores incluídos',
  paperSize: 'Tamanho do papel',
  paperSizes: {
    a4: 'A4',
    letter: 'Carta',
  },
  print: 'Imprimir',
  printFailed: 'Não foi possível imprimir a cartela. Tente de novo.',
  openReader: 'Ler cartela',
  empty: {
    title: 'Ainda não há cores para imprimir',
    message:
      'Adicione seus marcadores para imprimir uma cartela, colorida ou em branco para pintar à mão.',
  },
  sheet: {
    footer: 'Nibwise · {{page}}',
    instruction:
      'Pinte cada quadrado sem sair da borda. Com a tinta seca, fotografe a página no Nibwise com os quatro pontos à vista.',
  },
  reader: {
    title: 'Ler uma cartela',
    printBlank: 'Imprimir cartela em branco',
    printedCharts: 'Suas cartelas em branco',
    progress: 'Medidas: {{measured}} de {{total, number}}',
    noCharts: {
      title: 'Comece com uma cartela em branco',
      message:
        'Imprima, pinte os quadrados e fotografe cada página. O Nibwise passa a usar sua tinta real em vez das cartelas dos fabricantes.',
    },
    intro: {
      title: 'Fotografe uma página pintada',
      message:
        'Deixe-a plana sob luz do dia uniforme, sem flash. Preencha o enquadramento com os quatro pontos pretos à vista.',
    },
  },
  align: {
    photoLabel: 'Foto da página com quatro anéis nos cantos',
    confirm: 'Ler as cores',
    titles: {
      offMarks: 'Arraste cada anel até um ponto preto',
      unknownPage: 'Esta página não foi reconhecida',
    },
    messages: {
      aligned:
        'Página reconhecida. Confira se a grade está sobre os quadrados e arraste um anel para corrigir.',
      offMarks:
        'O anel encaixa ao soltar perto do ponto de um canto. Se não encaixar, tire uma foto mais próxima e nítida.',
      unknownPage:
        'Confira se os anéis estão nos pontos dos cantos ou fotografe a página plana mais de perto. Uma cartela de outro aparelho precisa do backup dele.',
    },
  },
  review: {
    legend: 'À esquerda, a cor atual; à direita, sua tinta.',
    nothingRead: 'Nenhuma cor pôde ser lida',
    skipped_one: '{{count, number}} quadrado ignorado: {{codes}}',
    skipped_other: '{{count, number}} quadrados ignorados: {{codes}}',
    skipReasons: {
      empty: 'Sem tinta, ou tinta clara demais para distinguir do papel.',
      clipped:
        'O papel está superexposto ali. Tire uma foto mais escura, sem flash nem filtro de scanner.',
      tooDark: 'O papel está escuro demais ali. Tire uma foto com mais luz.',
      uneven: 'Uma sombra ou mancha cobre o papel ali. Tire uma foto com luz uniforme.',
    },
    largeChanges_one: '{{count, number}} mudança grande',
    largeChanges_other: '{{count, number}} mudanças grandes',
    largeChangeHint: 'Era o marcador certo? Uma mudança grande só é salva se você a marcar.',
    adjust: 'Ver foto',
    save_one: 'Salvar {{count, number}} cor',
    save_other: 'Salvar {{count, number}} cores',
    reading: 'Lendo as cores…',
  },
};
