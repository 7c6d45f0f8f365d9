import type { customMarkers as english } from '../en/customMarkers';

export const customMarkers: typeof english = {
  newTitle: 'Novo marcador próprio',
  editTitle: 'Editar marcador próprio',
  preview: 'Prévia: {{color}}',
  noColor: 'Ainda sem cor',
  brandHint: 'Qualquer marca, do catálogo ou não',
  code: 'Código',
  codeHint: 'Como impresso na tampa',
  name: 'Nome',
  nameHint: 'Opcional',
  hex: 'Cor (hex)',
  hexHint: 'Digite ou pegue de uma foto da sua amostra',
  saveAndNext: 'Salvar e seguir',
  saved: '{{code}} salvo',
  deleted: '{{code}} excluído',
  removedButInUse: '{{code}} removido. Suas paletas, receitas e diário mantêm a cor.',
  inUse: 'Para excluir {{code}}, tire-o antes das suas paletas, receitas e do diário.',
  photo: {
    pick: 'Pegar de uma foto',
    hint: 'Toque na sua amostra na foto. Para uma cor mais fiel, corrija antes a luz.',
    use: 'Usar cor',
  },
  errors: {
    missingBrand: 'Digite a marca',
    missingCode: 'Digite o código',
    invalidHex: 'Digite um valor hex como #3A7BD5 ou pegue de uma foto',
    duplicateCustom: 'Você já adicionou {{brand}} {{code}}. Use outro código.',
    duplicateBundled: '{{brand}} {{code}} já está no catálogo. Procure em Cores.',
  },
};
