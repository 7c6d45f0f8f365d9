import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  appearance: 'Aparência',
  language: 'Idioma',
  systemLanguage: 'Idioma do aparelho',
  theme: 'Tema',
  themes: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Escuro',
  },
  about: {
    title: 'Sobre',
    row: 'Sobre o Nibwise',
    rowHint: 'Grátis, de código aberto e independente das marcas',
    version: 'Versão {{version}}',
    independence: {
      title: 'Independente',
      body: 'O Nibwise não é afiliado a nenhuma marca de marcadores nem endossado por elas. Os nomes de marcas e produtos pertencem aos seus donos.',
    },
    accuracy: {
      title: 'As cores são aproximadas',
      body: 'A maioria das cores vem das cartelas dos fabricantes, não da tinta real. O papel, as camadas e a tela mudam o resultado, então teste antes.',
    },
    privacy: {
      title: 'Privacidade',
      body: 'Sua coleção, suas fotos e suas paletas ficam neste aparelho. Não há contas, anúncios nem rastreamento.',
    },
    license: {
      title: 'Licença',
      body: 'O Nibwise é gratuito e de código aberto, sob a licença MIT. A fonte Inter é usada sob a SIL Open Font License.',
    },
    credits: {
      title: 'Créditos do catálogo',
      body: 'Códigos, nomes, cores e kits foram compilados destes projetos públicos no GitHub.',
    },
  },
};
