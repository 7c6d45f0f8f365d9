import type { recipes as english } from '../en/recipes';

export const recipes: typeof english = {
  markerList: {
    hint: 'Toque em um marcador para mover ou remover',
    moveEarlier: 'Mover {{code}} para antes',
    moveLater: 'Mover {{code}} para depois',
    remove: 'Remover {{code}}',
  },
  title: 'Receitas',
  newRecipe: 'Nova receita',
  search: 'Título, etapa ou marcador',
  noResults: 'Tente uma palavra do título ou das etapas, ou um código.',
  markers: 'Marcadores',
  steps: 'Etapas',
  noSteps: 'Ainda sem etapas. Edite a receita para anotar como você mistura.',
  photo: 'Foto',
  sourceBrand: 'Marca original',
  writtenFor: 'Escrita para {{brand}}',
  delete: 'Excluir receita',
  deleted: 'Receita excluída',
  saved: 'Salva em Receitas',
  empty: {
    title: 'Guarde os degradês que dão certo',
    message: 'Anote os marcadores, as etapas e uma foto para repetir o resultado.',
    create: 'Escrever uma receita',
    translate: 'Traduzir um tutorial',
  },
  noSelection: {
    title: 'Escolha uma receita',
    message: 'Os marcadores, as etapas e a foto aparecem aqui.',
  },
  editor: {
    editTitle: 'Editar receita',
    titleLabel: 'Título',
    titleHint: 'Por exemplo, “Pele dourada”',
    titleRequired: 'Dê um título à receita',
    stepsHint: 'O que vem primeiro e onde',
    addPhoto: 'Adicionar uma foto',
    changePhoto: 'Trocar foto',
    noBrand: 'Nenhuma',
  },
};
