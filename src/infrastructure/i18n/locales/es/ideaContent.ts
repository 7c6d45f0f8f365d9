import type { ideaContent as english } from '../en/ideaContent';

export const ideaContent: typeof english = {
  evenFill: {
    title: 'Relleno uniforme',
    summary:
      'Las rayas salen donde la tinta húmeda toca la seca. Mantén el borde húmedo y desaparecen.',
    steps: [
      'Dibuja un cuadrado de 4 cm y pon otra hoja debajo de la página.',
      'Empieza en una esquina y colorea con pequeños círculos superpuestos.',
      'Avanza siempre por el borde húmedo. No perfiles antes la forma.',
      'Deja secar y da una segunda capa si quedan manchas.',
    ],
  },
  layering: {
    title: 'Un rotulador, tres tonos',
    summary: 'La tinta al alcohol es transparente: cada capa seca intensifica el mismo color.',
    steps: [
      'Dibuja un cubo y cubre sus tres caras con una capa rápida.',
      'Espera un minuto y repasa las dos caras laterales.',
      'Cuando estén secas, da dos capas más a la cara opuesta a la luz.',
    ],
  },
  wetBlend: {
    title: 'Degradado en húmedo',
    summary: 'Funde tonos vecinos en un degradado suave mientras el papel sigue húmedo.',
    steps: [
      'Empapa una franja corta con el rotulador más claro.',
      'Enseguida, cubre dos tercios con el tono medio y el último tercio con el más oscuro.',
      'Frota el borde oscuro con el tono medio.',
      'Suaviza el otro borde con el rotulador más claro.',
    ],
  },
  flicking: {
    title: 'Trazo rápido (flicking)',
    summary: 'Un trazo rápido que nace grueso y acaba en punta, para hierba, pelaje y pestañas.',
    steps: [
      'Apoya la punta de pincel y deslízala mientras la levantas del papel.',
      'Traza hacia arriba una fila de briznas claras, variando el largo y la inclinación.',
      'Deja secar y añade trazos más cortos con el tono medio.',
      'Termina con unos trazos oscuros en la base.',
    ],
  },
  feathering: {
    title: 'Entrelaza dos colores',
    summary: 'Une dos colores muy distintos entrelazando el final de sus trazos.',
    steps: [
      'Da trazos rápidos con el color claro desde un extremo de la franja hasta pasar la mitad.',
      'Gira la hoja y haz lo mismo con el color oscuro desde el otro extremo.',
      'Repite con poca presión hasta que las puntas se fundan y acaba con el color claro.',
    ],
  },
  sphere: {
    title: 'Sombrea una esfera',
    summary: 'El brillo, la sombra propia y la luz reflejada convierten un círculo en una bola.',
    steps: [
      'Rellena un círculo con el tono más claro y deja un punto blanco arriba a la izquierda.',
      'Aplica los dos tonos siguientes en curva por la parte inferior derecha.',
      'Añade una media luna del más oscuro sin llegar al borde, para conservar la luz reflejada.',
      'Funde de oscuro a claro con la tinta aún húmeda.',
    ],
  },
  tipToTip: {
    title: 'Punta con punta',
    summary: 'Carga tinta oscura en una punta clara para crear los tonos que no tienes.',
    steps: [
      'Toca la punta oscura con la punta de pincel clara durante tres segundos.',
      'Empieza por la zona más oscura y avanza hacia la luz. La tinta oscura se irá agotando.',
      'Vuelve a cargar para cada trazo o pétalo.',
      'Garabatea en otro papel hasta que la punta clara quede limpia.',
    ],
  },
  blenderLifting: {
    title: 'Aclara con el mezclador',
    summary: 'El mezclador incoloro empuja la tinta y deja manchas claras de borde oscuro.',
    steps: [
      'Rellena una zona con el color claro, oscurece la base con el otro y deja secar.',
      'Apoya la punta del mezclador de dos a cinco segundos por burbuja.',
      'Deja secar y repite en las que quieras más claras.',
      'Limpia la punta del mezclador en otro papel.',
    ],
  },
  fadeToWhite: {
    title: 'Fundido a blanco',
    summary: 'Haz que un color pálido se pierda en el papel, para cielos, vapor y objetos blancos.',
    steps: [
      'Humedece con el mezclador incoloro el extremo que quedará blanco.',
      'Da trazos rápidos con el color más pálido desde el otro extremo hacia la zona húmeda.',
      'Intensifica el inicio con el segundo color y suavízalo con el primero.',
      'Pasa el mezclador desde el blanco hacia el color.',
    ],
  },
  greyUnderpainting: {
    title: 'Base de grises',
    summary: 'Resuelve primero las sombras en gris y añade el color en una sola capa.',
    steps: [
      'Dibuja una pera y modela su volumen con el gris claro.',
      'Pon el gris oscuro en la sombra propia y bajo la fruta.',
      'Deja que los grises se sequen del todo.',
      'Cubre la pera con una capa rápida de color, sin frotar.',
    ],
  },
  glazing: {
    title: 'Mezcla con veladuras',
    summary: 'Pon un color pálido sobre otro y obtén un tercero.',
    steps: [
      'Dibuja tres círculos solapados y rellena uno con el color más claro.',
      'Deja secar bien y rellena el segundo de una pasada.',
      'Deja secar otra vez y rellena el tercero.',
      'Anota los códigos junto a cada mezcla para poder repetirla.',
    ],
  },
  stippling: {
    title: 'Puntillismo',
    summary: 'Crea un sombreado suave y granulado solo con puntos.',
    steps: [
      'Con el rotulador más claro en vertical, puntea toda la forma y espacia los puntos hacia la luz.',
      'Puntea la mitad en sombra con el tono medio.',
      'Junta los puntos más oscuros en el borde en sombra. Da toques breves: la tinta se extiende mientras apoyas la punta.',
    ],
  },
  skin: {
    title: 'Piel suave',
    summary: 'Una base, un rubor y dos sombras dan calidez y volumen a un rostro.',
    steps: [
      'Rellena la cara de forma uniforme con el tono base y deja los ojos en blanco.',
      'Aún en húmedo, sombrea bajo el pelo, la nariz y la barbilla con el segundo tono.',
      'Da toques de rosa en las mejillas y suaviza los bordes con la base.',
      'En seco, añade toques del tono más oscuro. Para una piel más oscura, úsalo como base.',
    ],
  },
  hair: {
    title: 'Pelo brillante',
    summary: 'Traza desde ambos extremos y deja que el hueco sea el brillo.',
    steps: [
      'Marca a lápiz una banda curva para el brillo y cubre el pelo con el tono más claro.',
      'Da trazos rápidos con el tono medio desde las raíces y las puntas hacia la banda.',
      'Añade trazos más cortos y oscuros en la raya y tras el cuello.',
      'Cruza el brillo con algunos cabellos sueltos, sin fundirlos.',
    ],
  },
  glass: {
    title: 'Cristal transparente',
    summary: 'El cristal es casi todo papel en blanco con unas pocas formas nítidas.',
    steps: [
      'Marca a lápiz los brillos de un vaso y déjalos en blanco.',
      'Pasa el color más pálido por los lados y por el agua.',
      'En seco, añade formas nítidas del tono medio en el borde, el nivel del agua y la base.',
      'Pon acentos finos y oscuros donde el cristal es más grueso.',
    ],
  },
  metal: {
    title: 'Metal pulido',
    summary: 'El brillo nace de poner el tono más oscuro justo al lado del blanco.',
    steps: [
      'Dibuja una lata y traza franjas verticales de gris claro con la punta biselada, dejando una en blanco.',
      'Añade franjas más estrechas de gris medio y deja secar.',
      'Pasa el gris más oscuro junto a la franja blanca y por el borde opuesto.',
      'Resalta el canto con un bolígrafo de gel blanco.',
    ],
  },
  woodGrain: {
    title: 'Vetas de madera',
    summary: 'Por una vez, las rayas son justo lo que buscas.',
    steps: [
      'Pasa el marrón más claro a lo largo de cada tabla con la punta biselada, solapando los trazos.',
      'En seco, dibuja un nudo y líneas largas y onduladas a su alrededor con el marrón medio.',
      'Usa la punta del más oscuro para las juntas y el centro del nudo.',
    ],
  },
  foliage: {
    title: 'Follaje a toques',
    summary: 'Apoya de lado la punta de pincel y ya tienes una hoja.',
    steps: [
      'Haz grupos sueltos de toques con el verde más claro y deja huecos de cielo.',
      'Añade el verde medio en la mitad inferior de cada grupo.',
      'En seco, pon un poco de verde oscuro por debajo.',
      'Dibuja el tronco y deja ver las ramas solo en los huecos.',
    ],
  },
  fabricFolds: {
    title: 'Pliegues de tela',
    summary: 'Da a cada pliegue un borde suave y otro duro.',
    steps: [
      'Dibuja una tela colgada con pliegues en abanico y rellénala con el tono más claro.',
      'Traza una cuña alargada del tono medio a lo largo de cada pliegue.',
      'Suaviza solo un lado de cada cuña con el rotulador más claro.',
      'En seco, añade una línea fina y oscura en lo más hondo.',
    ],
  },
  gemstone: {
    title: 'Gema tallada',
    summary: 'Las formas planas y los saltos de claro a oscuro hacen brillar una piedra.',
    steps: [
      'Traza con regla el contorno de una gema y divídela en triángulos.',
      'Deja una faceta en blanco y rellena el resto con el tono más claro.',
      'Añade los tonos oscuros sobre tinta seca, sin repetirlos en facetas vecinas.',
      'Repasa algunas aristas con un bolígrafo de gel blanco.',
    ],
  },
  sunset: {
    title: 'Atardecer a cuatro colores',
    summary: 'Sube desde el horizonte y solapa cada franja mientras siga húmeda.',
    steps: [
      'Traza un marco del tamaño de un naipe y pon amarillo en el horizonte.',
      'Añade franjas naranja, rosa y violeta, fundiendo cada unión con el color más claro.',
      'En seco, superpón capas de violeta para crear una silueta de colinas o tejados.',
    ],
  },
  randomTrio: {
    title: 'Trío al azar',
    summary: 'Tres de tus rotuladores, elegidos al azar cada día. No vale cambiarlos.',
    steps: [
      'Haz una muestra de los tres y de cada pareja superpuesta.',
      'Ordénalos en claro, medio y oscuro.',
      'Dibuja el objeto más cercano de tu mesa guiándote por sus luces y sombras, no por sus colores reales.',
    ],
  },
  monochrome: {
    title: 'Bodegón monocromo',
    summary: 'Con un solo color, la luz y la sombra hacen todo el trabajo.',
    steps: [
      'Ilumina de lado una taza y una cuchara y abocétalas.',
      'Cubre todo menos los brillos con el tono más claro.',
      'Construye las sombras con los dos tonos medios.',
      'Reserva el más oscuro para donde los objetos tocan la mesa.',
    ],
  },
  threeValues: {
    title: 'Claro, medio, oscuro',
    summary: 'Planea una imagen con tu rotulador más claro, el más oscuro y uno intermedio.',
    steps: [
      'Dibuja tres marcos del tamaño de una caja de cerillas.',
      'Encaja la misma vista en cada uno, con manchas planas y sin contornos.',
      'Haz que en cada marco domine un rotulador, entorna los ojos y elige el mejor.',
    ],
  },
  rainyStreet: {
    title: 'Un paraguas rojo',
    summary: 'Un único color vivo destaca en una calle gris.',
    steps: [
      'Mancha los edificios lejanos con gris claro y los cercanos con gris medio.',
      'Añade una figura caminando con el gris más oscuro y pinta de rojo solo el paraguas.',
      'Arrastra cada color hacia abajo sobre la acera para crear reflejos.',
    ],
  },
  citrus: {
    title: 'Rodajas de cítricos',
    summary: 'Deja hilos de papel en blanco para que la fruta parezca jugosa.',
    steps: [
      'Dibuja tres rodajas solapadas y divídelas en gajos.',
      'Cubre los gajos de amarillo pálido y respeta la parte blanca.',
      'Da trazos rápidos de amarillo, naranja o verde en cada gajo, de fuera hacia dentro.',
      'Rodea cada rodaja con dos capas de su color.',
    ],
  },
  goldfish: {
    title: 'Pez naranja sobre azul',
    summary: 'El naranja y el azul son opuestos y se avivan entre sí.',
    steps: [
      'Colorea el pez de naranja claro y da trazos rápidos de naranja intenso en el lomo y las aletas.',
      'Deja secar y rellena el agua de azul claro sin llegar a tocar el pez.',
      'Añade ondas y una sombra con el azul intenso. Evita solapar: el color se ensucia.',
    ],
  },
  galaxy: {
    title: 'Galaxia de bolsillo',
    summary: 'En este pequeño cielo nocturno, las manchas son bienvenidas.',
    steps: [
      'Da toques de rosa y turquesa dentro de un círculo.',
      'Rodéalos de violeta y rellena hasta el borde con el azul más oscuro.',
      'Vuelve a tocar las uniones con los colores claros para formar nubes.',
      'En seco, puntea estrellas con un bolígrafo de gel blanco.',
    ],
  },
  mistyMountains: {
    title: 'Montañas con niebla',
    summary: 'Crea distancia con cuatro crestas, cada una más oscura que la de detrás.',
    steps: [
      'Dibuja cuatro crestas superpuestas.',
      'Rellena la más lejana con el rotulador más pálido y difumina su base con el mezclador.',
      'Deja secar cada cresta, pinta la siguiente más oscura y difumínala con el rotulador anterior.',
      'Añade pinos diminutos en la cresta más cercana.',
    ],
  },
  succulent: {
    title: 'Suculenta sonrosada',
    summary: 'Practica un pequeño degradado de verde a rosa en cada hoja.',
    steps: [
      'Dibuja una roseta desde el centro hacia fuera.',
      'Hoja por hoja, aplica verde claro y oscurece la base con el verde medio.',
      'Aún en húmedo, da trazos rápidos de rosa desde la punta hacia dentro.',
      'Rellena los huecos entre hojas con el verde más oscuro.',
    ],
  },
  coffee: {
    title: 'Pausa para el café',
    summary: 'Dibuja tu taza desde arriba antes de que se enfríe.',
    steps: [
      'Dibuja círculos para el plato, la taza y el café, con un corazón en la espuma.',
      'Rellena el café de color crema y deja el corazón en blanco.',
      'Funde el caramelo y el marrón oscuro desde el borde.',
      'Sombrea con gris un lado de la porcelana blanca.',
    ],
  },
  autumnLeaves: {
    title: 'Hojas de otoño',
    summary: 'Tres hojas, cuatro rotuladores y ningún degradado igual.',
    steps: [
      'Traza el contorno de tres hojas de verdad y rellena la primera de amarillo.',
      'Da toques de naranja y rojo sobre la tinta húmeda y funde los bordes con amarillo.',
      'Cambia las proporciones en las otras dos hojas.',
      'En seco, dibuja nervios y motas en marrón.',
    ],
  },
  macarons: {
    title: 'Macarons pastel',
    summary: 'Da volumen sin un solo rotulador oscuro.',
    steps: [
      'Dibuja una torre inclinada de cuatro macarons, cada uno de un color.',
      'En seco, sombrea la parte inferior de cada tapa con una segunda capa.',
      'Puntea los bordes rugosos y da una veladura lila donde uno se apoya en otro.',
    ],
  },
  neonSign: {
    title: 'Letrero de neón',
    summary: 'Haz brillar el papel blanco oscureciendo todo lo que lo rodea.',
    steps: [
      'Dibuja a lápiz una palabra corta con tubos redondeados.',
      'Pinta un halo ancho de rosa pálido alrededor y deja los tubos en blanco.',
      'Funde hacia fuera con rosa vivo, violeta y tu color más oscuro.',
      'Repasa los tubos con un bolígrafo de gel blanco.',
    ],
  },
  tilePattern: {
    title: 'Azulejo del día',
    summary: 'Convierte cuatro rotuladores al azar en un patrón que parezca planeado.',
    steps: [
      'Traza una cuadrícula de cuatro por cuatro y dibuja un cuarto de círculo en cada casilla, girándolo cada vez.',
      'Elige un color principal, dos secundarios y un acento.',
      'Rellena de claro a oscuro y deja secar cada forma antes de pintar la vecina.',
    ],
  },
  beetle: {
    title: 'Escarabajo joya',
    summary: 'Varía el tono además de la luminosidad y el caparazón se vuelve iridiscente.',
    steps: [
      'Dibuja un escarabajo y deja un brillo blanco y largo en cada élitro.',
      'Rodea los brillos de verde lima, esmeralda, azul y violeta.',
      'Funde cada unión con el color más claro.',
      'Con la tinta seca, dibuja patas y antenas con un rotulador calibrado.',
    ],
  },
  jellyfish: {
    title: 'Medusa sin líneas',
    summary: 'Olvida el contorno y deja que las capas transparentes creen la forma.',
    steps: [
      'Pinta una cúpula con el rosa más pálido, sin lápiz debajo.',
      'Deja caer cintas largas de rosa, lila y aguamarina, variando la presión.',
      'En seco, crúzalas con más cintas y puntea el borde con el color más intenso.',
    ],
  },
  snowShadows: {
    title: 'Sombras en la nieve',
    summary: 'Dibuja nieve coloreando todo menos la nieve.',
    steps: [
      'Pinta un cielo melocotón pálido sobre una ladera blanca.',
      'Alarga sombras azul claro ladera abajo desde donde irán los árboles.',
      'Intensifica el inicio de cada sombra con azul lavanda.',
      'En seco, añade árboles desnudos con el color más oscuro.',
    ],
  },
  shopfront: {
    title: 'Pequeña fachada',
    summary: 'Captura tu tienda favorita con cinco rotuladores y trazos sueltos.',
    steps: [
      'Dibuja la fachada con un rotulador calibrado resistente al alcohol y deja secar cinco minutos.',
      'Mancha la pared, la puerta y el toldo de rayas con la punta biselada.',
      'Rellena las ventanas con el color más oscuro y deja destellos diagonales.',
      'Da una veladura gris bajo el toldo y los alféizares.',
    ],
  },
  kingfisher: {
    title: 'Martín pescador',
    summary: 'Reúne degradados, trazos rápidos y capas en un pequeño pájaro.',
    steps: [
      'Aboceta el ave y deja en blanco la garganta y la mancha del cuello.',
      'Funde el pecho de naranja claro a óxido.',
      'Cubre la cabeza y el ala de turquesa y, en seco, añade trazos cortos de azul intenso.',
      'Acaba el pico y el ojo con el rotulador más oscuro y un punto de gel blanco.',
    ],
  },
};
