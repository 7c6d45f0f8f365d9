import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  takePhoto: 'Tirar uma foto',
  choosePhoto: 'Escolher uma foto',
  removePhoto: 'Remover a foto',
  saved: 'Foto salva',
  removed: 'Foto removida',
  missing: 'Esta foto não foi encontrada',
  reading: 'Lendo a foto…',
  notSaved: 'Esta foto fica no seu aparelho e não é salva',
  errors: {
    cameraUnavailable: 'Nenhuma câmera disponível. Escolha uma foto.',
    unreadable: 'Não foi possível ler esta foto. Tente outra.',
    failed: 'Não foi possível processar a foto. Libere espaço e tente de novo.',
  },
  permission: {
    title: 'O acesso à câmera está desativado',
    message:
      'O Nibwise precisa da câmera para fotografar cores. As fotos nunca saem do seu aparelho. Permita o acesso nos ajustes ou escolha uma foto existente.',
    openSettings: 'Abrir ajustes',
  },
  sampler: {
    label: 'Foto para escolher uma cor',
    move: {
      left: 'Mover para a esquerda',
      right: 'Mover para a direita',
      up: 'Mover para cima',
      down: 'Mover para baixo',
    },
  },
  lighting: {
    fix: 'Corrigir luz',
    fixed: 'Luz corrigida',
    skip: 'Manter a luz como está',
    instruction: 'Toque em papel branco na foto',
    clipped:
      'Esse ponto está superexposto. Toque em papel sem reflexo ou tire uma foto mais escura.',
    tooDark: 'Esse ponto é escuro demais para ser papel branco. Toque em um mais claro.',
  },
};
