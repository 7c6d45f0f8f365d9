import type { ideaContent as english } from '../en/ideaContent';

export const ideaContent: typeof english = {
  evenFill: {
    title: 'Preenchimento uniforme',
    summary:
      'As marcas surgem onde a tinta úmida encontra a seca. Mantenha a borda úmida e elas somem.',
    steps: [
      'Desenhe um quadrado de 4 cm e ponha uma folha de rascunho sob a página.',
      'Comece por um canto e pinte em pequenos círculos sobrepostos.',
      'Avance sempre pela borda úmida. Não contorne a forma antes.',
      'Deixe secar e passe outra camada se ficar manchado.',
    ],
  },
  layering: {
    title: 'Um marcador, três tons',
    summary: 'A tinta à base de álcool é transparente: cada camada seca aprofunda a mesma cor.',
    steps: [
      'Desenhe um cubo e cubra as três faces com uma camada rápida.',
      'Espere um minuto e repasse as duas faces laterais.',
      'Quando secarem, dê mais duas camadas na face oposta à luz.',
    ],
  },
  wetBlend: {
    title: 'Degradê com tinta úmida',
    summary: 'Mescle tons vizinhos em um degradê suave enquanto o papel está úmido.',
    steps: [
      'Encharque uma faixa curta com o marcador mais claro.',
      'Logo em seguida, cubra dois terços com o tom médio e o último terço com o mais escuro.',
      'Esfregue a borda escura com o tom médio.',
      'Suavize a outra borda com o marcador mais claro.',
    ],
  },
  flicking: {
    title: 'Traço rápido (flicking)',
    summary: 'Um traço rápido que começa cheio e termina em ponta, para grama, pelos e cílios.',
    steps: [
      'Apoie a ponta pincel e deslize enquanto a levanta do papel.',
      'Puxe para cima uma fileira de folhas claras, variando o comprimento e a inclinação.',
      'Deixe secar e acrescente traços mais curtos no tom médio.',
      'Termine com alguns traços escuros na base.',
    ],
  },
  feathering: {
    title: 'Entrelace duas cores',
    summary: 'Una duas cores bem diferentes entrelaçando as pontas dos traços.',
    steps: [
      'Puxe traços da cor clara de uma ponta da faixa até passar do meio.',
      'Gire a folha e puxe a cor escura a partir da outra ponta.',
      'Repita com pouca pressão até as pontas se fundirem e termine com a cor clara.',
    ],
  },
  sphere: {
    title: 'Sombreie uma esfera',
    summary: 'Brilho, sombra própria e luz refletida transformam um círculo em bola.',
    steps: [
      'Preencha um círculo com o tom mais claro, deixando um ponto branco no alto, à esquerda.',
      'Aplique os dois tons seguintes em curva pela parte inferior direita.',
      'Faça uma meia-lua com o mais escuro sem chegar à borda, para manter a luz refletida.',
      'Mescle do escuro para o claro com a tinta ainda úmida.',
    ],
  },
  tipToTip: {
    title: 'Ponta com ponta',
    summary: 'Pegue tinta escura com uma ponta clara para criar os tons que você não tem.',
    steps: [
      'Encoste a ponta pincel clara na ponta escura por três segundos.',
      'Comece pela área mais escura e vá em direção à luz. A tinta escura acaba aos poucos.',
      'Pegue mais tinta a cada traço ou pétala.',
      'Rabisque em um rascunho até a ponta clara ficar limpa.',
    ],
  },
  blenderLifting: {
    title: 'Clareie com o blender',
    summary: 'O blender incolor empurra a tinta e deixa manchas claras de borda escura.',
    steps: [
      'Preencha uma área com a cor clara, escureça a base com a outra e deixe secar.',
      'Apoie a ponta do blender de dois a cinco segundos para cada bolha.',
      'Deixe secar e repita nas que você quiser mais claras.',
      'Limpe a ponta do blender em um rascunho.',
    ],
  },
  fadeToWhite: {
    title: 'Degradê para o branco',
    summary: 'Deixe uma cor pálida sumir no papel, para céus, vapor e objetos brancos.',
    steps: [
      'Umedeça com o blender incolor o lado que ficará branco.',
      'Puxe traços da cor mais pálida do outro lado até a área úmida.',
      'Reforce o início com a segunda cor e suavize com a primeira.',
      'Passe o blender do branco em direção à cor.',
    ],
  },
  greyUnderpainting: {
    title: 'Base em cinza',
    summary: 'Resolva as sombras em cinza primeiro e aplique a cor em uma só camada.',
    steps: [
      'Desenhe uma pera e modele o volume com o cinza-claro.',
      'Ponha o cinza mais escuro na sombra própria e sob a fruta.',
      'Deixe os cinzas secarem por completo.',
      'Cubra a pera com uma camada rápida de cor, sem esfregar.',
    ],
  },
  glazing: {
    title: 'Misture com velaturas',
    summary: 'Passe uma cor pálida sobre outra e ganhe uma terceira.',
    steps: [
      'Desenhe três círculos sobrepostos e preencha um com a cor mais clara.',
      'Deixe secar bem e preencha o segundo em uma só passada.',
      'Deixe secar de novo e preencha o terceiro.',
      'Anote os códigos ao lado de cada mistura para poder repeti-la.',
    ],
  },
  stippling: {
    title: 'Pontilhismo',
    summary: 'Crie um sombreado suave e granulado só com pontos.',
    steps: [
      'Com o marcador mais claro na vertical, pontilhe toda a forma, espaçando perto da luz.',
      'Pontilhe a metade sombreada com o tom médio.',
      'Junte os pontos mais escuros na borda da sombra. Toque rápido, pois a tinta se espalha sob a ponta.',
    ],
  },
  skin: {
    title: 'Pele suave',
    summary: 'Uma base, um blush e duas sombras dão calor e volume a um rosto.',
    steps: [
      'Preencha o rosto por igual com o tom de base, deixando os olhos brancos.',
      'Com a tinta ainda úmida, sombreie sob o cabelo, o nariz e o queixo com o segundo tom.',
      'Dê toques de rosa nas bochechas e suavize as bordas com a base.',
      'Depois de seco, dê toques do tom mais escuro. Para peles mais escuras, use-o como base.',
    ],
  },
  hair: {
    title: 'Cabelo brilhante',
    summary: 'Puxe traços das duas pontas e deixe o espaço virar o brilho.',
    steps: [
      'Marque a lápis uma faixa curva para o brilho e cubra o cabelo com o tom mais claro.',
      'Puxe o tom médio da raiz e das pontas em direção à faixa.',
      'Acrescente traços mais curtos e escuros na risca e atrás do pescoço.',
      'Cruze o brilho com alguns fios soltos, sem mesclar.',
    ],
  },
  glass: {
    title: 'Vidro transparente',
    summary: 'Vidro é quase só papel em branco com poucas formas nítidas.',
    steps: [
      'Marque a lápis os brilhos de um copo e deixe-os brancos.',
      'Passe a cor mais pálida nas laterais e na água.',
      'Depois de seco, faça formas nítidas no tom médio na borda, na linha da água e no fundo.',
      'Ponha detalhes finos e escuros onde o vidro é mais grosso.',
    ],
  },
  metal: {
    title: 'Metal polido',
    summary: 'O brilho nasce do tom mais escuro bem ao lado do branco.',
    steps: [
      'Desenhe uma lata e puxe faixas verticais de cinza-claro com a ponta chanfrada, deixando uma branca.',
      'Acrescente faixas mais estreitas de cinza médio e deixe secar.',
      'Passe o cinza mais escuro junto à faixa branca e na borda oposta.',
      'Realce o aro com uma caneta gel branca.',
    ],
  },
  woodGrain: {
    title: 'Veios de madeira',
    summary: 'Desta vez, as marcas são exatamente o que você quer.',
    steps: [
      'Passe o marrom mais claro ao longo de cada tábua com a ponta chanfrada, sobrepondo os traços.',
      'Depois de seco, desenhe um nó e linhas longas e onduladas ao redor com o marrom médio.',
      'Use a ponta do mais escuro nas frestas e no centro do nó.',
    ],
  },
  foliage: {
    title: 'Folhagem em toques',
    summary: 'Apoie a lateral da ponta pincel no papel e você tem uma folha.',
    steps: [
      'Faça grupos soltos de toques com o verde mais claro, deixando vãos para o céu.',
      'Aplique o verde médio na metade de baixo de cada grupo.',
      'Depois de seco, ponha um pouco de verde-escuro por baixo.',
      'Desenhe o tronco e mostre os galhos só nos vãos.',
    ],
  },
  fabricFolds: {
    title: 'Dobras de tecido',
    summary: 'Dê a cada dobra uma borda suave e outra marcada.',
    steps: [
      'Desenhe um pano pendurado com dobras em leque e preencha com o tom mais claro.',
      'Puxe um triângulo longo do tom médio em cada dobra.',
      'Suavize só um lado de cada triângulo com o marcador mais claro.',
      'Depois de seco, faça uma linha fina e escura na parte mais funda.',
    ],
  },
  gemstone: {
    title: 'Pedra lapidada',
    summary: 'Formas chapadas e saltos do claro ao escuro fazem uma pedra cintilar.',
    steps: [
      'Trace com régua o contorno de uma pedra e divida em triângulos.',
      'Deixe uma faceta branca e preencha as outras com o tom mais claro.',
      'Aplique os tons escuros sobre a tinta seca, sem repetir em facetas vizinhas.',
      'Realce algumas arestas com uma caneta gel branca.',
    ],
  },
  sunset: {
    title: 'Pôr do sol em quatro cores',
    summary: 'Suba a partir do horizonte e sobreponha cada faixa enquanto está úmida.',
    steps: [
      'Trace uma moldura do tamanho de uma carta de baralho e passe amarelo no horizonte.',
      'Acrescente faixas laranja, rosa e violeta, mesclando cada junção com a cor mais clara.',
      'Depois de seco, sobreponha o violeta em uma silhueta de morros ou telhados.',
    ],
  },
  randomTrio: {
    title: 'Trio da sorte',
    summary: 'Três dos seus marcadores, sorteados a cada dia. Não vale trocar.',
    steps: [
      'Faça amostras dos três e de cada par sobreposto.',
      'Ordene em claro, médio e escuro.',
      'Desenhe o objeto mais próximo na mesa pela luminosidade, ignorando as cores reais.',
    ],
  },
  monochrome: {
    title: 'Natureza-morta de uma cor',
    summary: 'Com uma só cor, luz e sombra fazem todo o trabalho.',
    steps: [
      'Ilumine de lado uma caneca e uma colher e faça o esboço.',
      'Cubra tudo, menos os brilhos, com o tom mais claro.',
      'Construa as sombras com os dois tons médios.',
      'Guarde o mais escuro para onde os objetos tocam a mesa.',
    ],
  },
  threeValues: {
    title: 'Claro, médio, escuro',
    summary: 'Planeje uma imagem com seu marcador mais claro, o mais escuro e um intermediário.',
    steps: [
      'Desenhe três molduras do tamanho de uma caixa de fósforos.',
      'Monte a mesma cena em cada uma, com formas chapadas e sem contornos.',
      'Deixe um marcador diferente dominar cada moldura, aperte os olhos e escolha a mais forte.',
    ],
  },
  rainyStreet: {
    title: 'Um guarda-chuva vermelho',
    summary: 'Uma única cor viva se destaca em uma rua cinzenta.',
    steps: [
      'Pinte os prédios distantes de cinza-claro e os próximos de cinza médio.',
      'Acrescente alguém caminhando no cinza mais escuro e pinte de vermelho só o guarda-chuva.',
      'Puxe cada cor para baixo na calçada para criar reflexos molhados.',
    ],
  },
  citrus: {
    title: 'Rodelas cítricas',
    summary: 'Deixe frestas de papel branco para a fruta parecer suculenta.',
    steps: [
      'Desenhe três rodelas sobrepostas e divida em gomos.',
      'Cubra os gomos de amarelo-claro, preservando a parte branca.',
      'Puxe traços amarelos, laranja ou verdes de fora para dentro de cada gomo.',
      'Contorne cada rodela com duas camadas da cor da fruta.',
    ],
  },
  goldfish: {
    title: 'Peixinho no azul',
    summary: 'Laranja e azul são opostos, e um realça o outro.',
    steps: [
      'Pinte o peixe de laranja-claro e puxe o laranja forte no dorso e nas nadadeiras.',
      'Deixe secar e preencha a água de azul-claro sem encostar no peixe.',
      'Faça ondas e uma sombra com o azul forte. Evite sobrepor, pois a cor fica suja.',
    ],
  },
  galaxy: {
    title: 'Galáxia de bolso',
    summary: 'Manchas são bem-vindas neste pequeno céu noturno.',
    steps: [
      'Dê toques de rosa e turquesa dentro de um círculo.',
      'Cerque de violeta e preencha até a borda com o azul mais escuro.',
      'Volte com as cores claras sobre as junções para formar nuvens.',
      'Depois de seco, pontilhe estrelas com uma caneta gel branca.',
    ],
  },
  mistyMountains: {
    title: 'Montanhas na neblina',
    summary: 'Crie distância com quatro serras, cada uma mais escura que a de trás.',
    steps: [
      'Desenhe quatro linhas de serra sobrepostas.',
      'Preencha a mais distante com o marcador mais pálido e esfume a base com o blender.',
      'Deixe cada serra secar, pinte a próxima mais escura e esfume com o marcador anterior.',
      'Acrescente pinheirinhos na serra mais próxima.',
    ],
  },
  succulent: {
    title: 'Suculenta corada',
    summary: 'Treine um pequeno degradê de verde para rosa em cada folha.',
    steps: [
      'Desenhe uma roseta do centro para fora.',
      'Folha por folha, passe o verde-claro e escureça a base com o verde médio.',
      'Com a tinta ainda úmida, puxe o rosa da ponta para dentro.',
      'Preencha os vãos entre as folhas com o verde mais escuro.',
    ],
  },
  coffee: {
    title: 'Pausa para o café',
    summary: 'Desenhe sua xícara vista de cima antes que esfrie.',
    steps: [
      'Desenhe círculos para o pires, a xícara e o café, com um coração na espuma.',
      'Preencha o café com a cor creme, deixando o coração branco.',
      'Mescle caramelo e marrom-escuro a partir da borda.',
      'Sombreie de cinza um lado da louça branca.',
    ],
  },
  autumnLeaves: {
    title: 'Folhas de outono',
    summary: 'Três folhas, quatro marcadores e nenhum degradê igual.',
    steps: [
      'Contorne três folhas de verdade e preencha a primeira de amarelo.',
      'Dê toques de laranja e vermelho na tinta úmida e mescle as bordas com amarelo.',
      'Mude as proporções nas outras duas folhas.',
      'Depois de seco, desenhe nervuras e pintas em marrom.',
    ],
  },
  macarons: {
    title: 'Macarons em tons pastel',
    summary: 'Mostre volume sem nenhum marcador escuro.',
    steps: [
      'Desenhe uma pilha torta de quatro macarons, cada um de uma cor.',
      'Depois de seco, sombreie a parte de baixo de cada casca com outra camada.',
      'Pontilhe as bordas rugosas e passe lilás onde um se apoia no outro.',
    ],
  },
  neonSign: {
    title: 'Letreiro de neon',
    summary: 'Faça o papel branco brilhar escurecendo tudo ao redor.',
    steps: [
      'Desenhe a lápis uma palavra curta em tubos arredondados.',
      'Pinte um halo largo de rosa-claro ao redor, deixando os tubos brancos.',
      'Mescle para fora com rosa vivo, violeta e sua cor mais escura.',
      'Retoque os tubos com uma caneta gel branca.',
    ],
  },
  tilePattern: {
    title: 'Azulejo do dia',
    summary: 'Transforme quatro marcadores sorteados em um padrão que pareça planejado.',
    steps: [
      'Trace uma grade de quatro por quatro e desenhe um quarto de círculo em cada casa, sempre girando.',
      'Escolha uma cor principal, duas de apoio e uma de destaque.',
      'Pinte do claro ao escuro, deixando cada forma secar antes da vizinha.',
    ],
  },
  beetle: {
    title: 'Besouro-joia',
    summary: 'Varie o matiz junto com o tom e a carapaça fica furta-cor.',
    steps: [
      'Desenhe um besouro e deixe um brilho branco e comprido em cada asa.',
      'Cerque os brilhos de verde-limão, esmeralda, azul e violeta.',
      'Mescle cada junção com a cor mais clara.',
      'Com a tinta seca, desenhe patas e antenas com uma caneta nanquim.',
    ],
  },
  jellyfish: {
    title: 'Água-viva sem linhas',
    summary: 'Dispense o contorno e deixe as camadas transparentes criarem a forma.',
    steps: [
      'Pinte uma cúpula com o rosa mais pálido, sem lápis por baixo.',
      'Puxe para baixo fitas longas em rosa, lilás e azul-piscina, variando a pressão.',
      'Depois de seco, cruze com mais fitas e pontilhe a borda com a cor mais forte.',
    ],
  },
  snowShadows: {
    title: 'Sombras na neve',
    summary: 'Desenhe a neve pintando tudo, menos a neve.',
    steps: [
      'Pinte um céu pêssego-claro sobre uma encosta branca.',
      'Puxe sombras longas em azul-claro a partir de onde ficarão as árvores.',
      'Reforce o início de cada sombra com azul-lavanda.',
      'Depois de seco, acrescente árvores sem folhas na cor mais escura.',
    ],
  },
  shopfront: {
    title: 'Fachada de lojinha',
    summary: 'Registre sua loja preferida com cinco marcadores e traços soltos.',
    steps: [
      'Desenhe a fachada com caneta nanquim resistente a álcool e deixe secar cinco minutos.',
      'Pinte a parede, a porta e o toldo listrado com a ponta chanfrada.',
      'Preencha as janelas com a cor mais escura, deixando reflexos diagonais.',
      'Passe cinza sob o toldo e os peitoris.',
    ],
  },
  kingfisher: {
    title: 'Martim-pescador',
    summary: 'Reúna degradês, traços rápidos e camadas em um pequeno pássaro.',
    steps: [
      'Esboce a ave, deixando brancas a garganta e a mancha do pescoço.',
      'Mescle o peito do laranja-claro ao ferrugem.',
      'Cubra a cabeça e a asa de turquesa e, depois de seco, faça traços curtos em azul-escuro.',
      'Finalize o bico e o olho com o marcador mais escuro e um ponto de gel branco.',
    ],
  },
};
