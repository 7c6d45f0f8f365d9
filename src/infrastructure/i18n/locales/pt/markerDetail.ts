import type { markerDetail as english } from '../en/markerDetail';

export const markerDetail: typeof english = {
  inCollection: 'Na minha coleção',
  copyHex: 'Copiar {{hex}}',
  refillNote: 'Nota de recarga',
  noteLabel: 'Nota',
  noteHint: 'Quando você o recarregou ou o que comprar para ele.',
  swatchPhoto: 'Foto da amostra',
  swatchPhotoOf: 'Sua amostra de {{code}}',
  shades: {
    title: 'Luz e sombra',
    lighter: 'Mais claro',
    darker: 'Mais escuro',
    current: 'Este marcador',
    none: 'Nenhum',
  },
  blend: {
    title: 'Mistura',
    change: 'Trocar marcador',
    pickerTitle: 'Misturar {{code}} com',
    result: 'Com {{marker}}: cerca de {{hex}}. Teste em um rascunho.',
    empty: 'Adicione seus outros marcadores para ver como se misturam com este.',
  },
  alternatives: 'Alternativas mais parecidas',
  onlyMine: 'Só os meus',
  equivalents: 'Em outras marcas',
  notes: {
    blender:
      'Um blender não tem cor. Ele suaviza bordas e clareia a tinta, por isso fica fora das comparações.',
    fluorescent: 'A tinta fluorescente é mais viva no papel do que em qualquer tela.',
    metallic: 'A tela mostra só a cor base da tinta metálica, não o brilho.',
    unknown:
      'Este marcador não está no catálogo desta versão. Tudo o que você registrou foi mantido.',
  },
  startPalette: 'Criar uma paleta',
};
