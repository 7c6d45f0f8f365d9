import type { app as english } from '../en/app';

export const app: typeof english = {
  tabs: {
    colors: 'Cores',
    match: 'Comparar',
    palettes: 'Paletas',
    tools: 'Ferramentas',
    ideas: 'Ideias',
  },
  writeFailed: {
    title: 'Suas últimas alterações ainda não foram salvas',
    message: 'Libere espaço e tente de novo antes de fechar o app.',
  },
  readFailed: {
    title: 'Não foi possível abrir seus dados',
    message: 'Nada foi alterado nem apagado. Tente de novo ou reinicie o aparelho.',
  },
  newerVersion: {
    title: 'Atualize o Nibwise',
    message:
      'Seus dados foram salvos por uma versão mais nova do app. Eles estão intactos e abrirão após a atualização.',
  },
  crashed: {
    title: 'Algo deu errado',
    message: 'Não foi possível mostrar esta tela. Tudo o que você salvou está seguro.',
  },
};
