import type { blends as english } from '../en/blends';

export const blends: typeof english = {
  intro: 'Claro, médio e escuro com seus marcadores. Toque em um degradê para abri-lo no cavalete.',
  bestTrio: 'Melhor trio com {{code}}',
  trioTitle: 'Degradê {{light}}, {{mid}}, {{dark}}',
  makerNumbering: 'Numeração do fabricante',
  saveRecipe: 'Salvar receita',
  completes: 'Completaria este degradê',
  recipeSteps:
    '1. Preencha toda a forma com {{light}}.\n2. Com a tinta ainda úmida, aplique {{dark}} nas sombras.\n3. Suavize a borda com {{mid}}.\n4. Passe {{light}} sobre tudo de novo.',
  empty: {
    title: 'Ainda não há degradês aqui',
    message: 'Um degradê precisa de marcadores claros e escuros de matiz parecido.',
  },
  loading: 'Buscando degradês…',
};
