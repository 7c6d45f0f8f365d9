import type { buyCheck as english } from '../en/buyCheck';

export const buyCheck: typeof english = {
  title: 'Antes de comprar',
  placeholder: 'Código ou nome do marcador',
  intro: {
    title: 'Já tenho esta cor?',
    message:
      'Digite o código da tampa ou fotografe uma amostra para comparar com todos os seus marcadores.',
  },
  scan: 'Escanear uma amostra',
  typeCode: 'Digitar código',
  tapHint: {
    title: 'Toque na amostra na foto',
    message:
      'A luz das lojas altera as cores. Se houver papel branco na foto, corrija a luz primeiro.',
  },
  whichBrand: 'De qual marca é?',
  whichMarker: 'Qual é o marcador?',
  unknownCode:
    'Nenhum marcador do catálogo tem esse código ou nome. Confira a tampa ou escaneie uma amostra.',
  inShop: 'Na loja',
  inPhoto: 'Na foto',
  yours: 'O seu',
  verdicts: {
    new: 'Este você ainda não tem',
    duplicate: 'Você já tem um parecido',
    owned: 'Você já tem este mesmo marcador',
  },
  messages: {
    duplicate: 'Seu {{marker}} tem quase a mesma cor ({{deltaE}}).',
    new: 'O mais parecido que você tem é {{marker}} ({{deltaE}}).',
    blender: 'Seu {{marker}} também é um blender.',
    nothingToCompare: 'Você não tem nada parecido.',
  },
  ink: {
    full: 'O seu está cheio.',
    low: 'O seu está acabando.',
    dry: 'O seu está seco.',
  },
  nearby: 'Outros parecidos',
  noMarkers: 'Adicione seus marcadores e o Nibwise avisa antes de você comprar uma cor repetida.',
  addToWishlist: 'Quero este',
  onWishlist: 'Na lista',
  bought: 'Comprei',
  refilled: 'Recarreguei',
  checkAnother: 'Conferir outro',
};
