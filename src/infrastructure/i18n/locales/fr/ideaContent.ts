import type { ideaContent as english } from '../en/ideaContent';

export const ideaContent: typeof english = {
  evenFill: {
    title: 'Aplat uniforme',
    summary:
      'Les traces naissent là où l’encre humide touche l’encre sèche. Gardez le bord humide et elles disparaissent.',
    steps: [
      'Dessinez un carré de 4 cm et glissez un brouillon sous la page.',
      'Partez d’un coin et coloriez en petits cercles qui se chevauchent.',
      'Avancez toujours le long du bord humide, sans cerner la forme avant.',
      'Laissez sécher et passez une seconde couche s’il reste des taches.',
    ],
  },
  layering: {
    title: 'Un marqueur, trois tons',
    summary: 'L’encre à alcool est transparente, donc chaque couche sèche fonce la même couleur.',
    steps: [
      'Dessinez un cube et couvrez ses trois faces d’une couche rapide.',
      'Attendez une minute, puis repassez sur les deux faces latérales.',
      'Quand elles sont sèches, ajoutez deux couches sur la face opposée à la lumière.',
    ],
  },
  wetBlend: {
    title: 'Dégradé sur encre humide',
    summary: 'Fondez des tons voisins en un dégradé doux tant que le papier est humide.',
    steps: [
      'Imbibez une courte bande avec le marqueur le plus clair.',
      'Couvrez-en aussitôt deux tiers avec le ton moyen et le dernier tiers avec le plus foncé.',
      'Frottez la limite foncée avec le ton moyen.',
      'Adoucissez l’autre limite avec le marqueur le plus clair.',
    ],
  },
  flicking: {
    title: 'Trait effilé',
    summary: 'Un trait vif qui naît plein et finit en pointe, pour l’herbe, les poils et les cils.',
    steps: [
      'Posez la pointe pinceau, puis lancez le trait en la soulevant.',
      'Tracez vers le haut une rangée de brins clairs, de longueur et d’inclinaison variées.',
      'Laissez sécher et ajoutez des traits plus courts dans le ton moyen.',
      'Terminez par quelques traits foncés à la base.',
    ],
  },
  feathering: {
    title: 'Entrelacer deux couleurs',
    summary: 'Reliez deux couleurs éloignées en croisant le bout de leurs traits.',
    steps: [
      'Effilez la couleur claire d’un bout de la bande jusqu’après le milieu.',
      'Tournez la feuille et effilez la couleur foncée depuis l’autre bout.',
      'Répétez sans appuyer jusqu’à ce que les pointes se fondent, en finissant par la plus claire.',
    ],
  },
  sphere: {
    title: 'Ombrer une sphère',
    summary: 'Éclat, ombre propre et lumière réfléchie changent un cercle en boule.',
    steps: [
      'Remplissez un cercle du ton le plus clair en réservant un point blanc en haut à gauche.',
      'Posez les deux tons suivants en arc, en bas à droite.',
      'Ajoutez un croissant du plus foncé un peu avant le bord, pour garder la lumière réfléchie.',
      'Fondez du foncé vers le clair tant que l’encre est humide.',
    ],
  },
  tipToTip: {
    title: 'Pointe contre pointe',
    summary:
      'Prenez de l’encre foncée sur une pointe claire pour créer les tons qui vous manquent.',
    steps: [
      'Posez la pointe pinceau claire contre la pointe foncée pendant trois secondes.',
      'Partez de la zone la plus sombre vers la lumière. L’encre foncée s’épuise en chemin.',
      'Reprenez de l’encre pour chaque trait ou pétale.',
      'Griffonnez sur un brouillon jusqu’à ce que la pointe claire soit propre.',
    ],
  },
  blenderLifting: {
    title: 'Éclaircir au blender',
    summary: 'Le blender incolore repousse l’encre et laisse des taches claires au bord foncé.',
    steps: [
      'Remplissez une zone de la couleur claire, foncez le bas avec l’autre et laissez sécher.',
      'Posez la pointe du blender deux à cinq secondes pour chaque bulle.',
      'Laissez sécher et recommencez sur celles que vous voulez plus claires.',
      'Nettoyez la pointe du blender sur un brouillon.',
    ],
  },
  fadeToWhite: {
    title: 'Fondu vers le blanc',
    summary:
      'Laissez une couleur pâle se perdre dans le papier, pour les ciels, la vapeur et les objets blancs.',
    steps: [
      'Humidifiez au blender incolore le côté qui restera blanc.',
      'Effilez la couleur la plus pâle depuis l’autre côté vers la zone humide.',
      'Renforcez le départ avec la seconde couleur et lissez avec la première.',
      'Passez le blender du blanc vers la couleur.',
    ],
  },
  greyUnderpainting: {
    title: 'Sous-couche grise',
    summary: 'Réglez d’abord les ombres en gris, puis posez la couleur en une seule couche.',
    steps: [
      'Dessinez une poire et modelez-la avec le gris clair.',
      'Placez le gris foncé dans l’ombre propre et sous le fruit.',
      'Laissez les gris sécher complètement.',
      'Couvrez la poire d’une couche rapide de couleur, sans frotter.',
    ],
  },
  glazing: {
    title: 'Mélanger par glacis',
    summary: 'Posez une couleur pâle sur une autre pour en obtenir une troisième.',
    steps: [
      'Dessinez trois cercles qui se chevauchent et remplissez-en un de la couleur la plus claire.',
      'Laissez bien sécher, puis remplissez le deuxième en un seul passage.',
      'Laissez sécher à nouveau et remplissez le troisième.',
      'Notez les codes près de chaque mélange pour pouvoir le refaire.',
    ],
  },
  stippling: {
    title: 'Pointillisme',
    summary: 'Créez des ombres douces et grenues avec de simples points.',
    steps: [
      'Tenez le marqueur le plus clair à la verticale et couvrez la forme de points, plus espacés vers la lumière.',
      'Pointillez la moitié ombrée avec le ton moyen.',
      'Serrez les points foncés au bord de l’ombre. Touchez brièvement, car l’encre diffuse sous la pointe.',
    ],
  },
  skin: {
    title: 'Peau douce',
    summary: 'Une base, un rose et deux ombres donnent chaleur et volume à un visage.',
    steps: [
      'Remplissez le visage du ton de base en laissant les yeux blancs.',
      'Sur l’encre encore humide, ombrez sous les cheveux, le nez et le menton avec le deuxième ton.',
      'Tapotez le rose sur les joues et adoucissez les bords avec la base.',
      'À sec, ajoutez des touches du ton le plus foncé. Pour une peau plus sombre, prenez-le comme base.',
    ],
  },
  hair: {
    title: 'Cheveux brillants',
    summary: 'Effilez depuis les deux bouts, et l’espace libre devient le reflet.',
    steps: [
      'Tracez au crayon une bande courbe pour le reflet et couvrez les cheveux du ton le plus clair.',
      'Effilez le ton moyen des racines et des pointes vers la bande.',
      'Ajoutez des traits plus courts et foncés à la raie et derrière la nuque.',
      'Tirez quelques cheveux à travers le reflet, sans les fondre.',
    ],
  },
  glass: {
    title: 'Verre transparent',
    summary: 'Le verre, c’est surtout du papier nu et quelques formes nettes.',
    steps: [
      'Repérez au crayon les reflets d’un verre et gardez-les blancs.',
      'Passez la couleur la plus pâle sur les côtés et dans l’eau.',
      'À sec, posez des formes nettes du ton moyen au bord, à la ligne d’eau et au fond.',
      'Ajoutez de fins accents foncés là où le verre est le plus épais.',
    ],
  },
  metal: {
    title: 'Métal poli',
    summary: 'L’éclat vient du ton le plus sombre placé juste à côté du blanc.',
    steps: [
      'Dessinez une boîte de conserve et tirez des bandes gris clair à la pointe biseautée, en en laissant une blanche.',
      'Ajoutez des bandes plus étroites de gris moyen et laissez sécher.',
      'Passez le gris le plus foncé contre la bande blanche et sur le bord opposé.',
      'Soulignez le rebord au stylo gel blanc.',
    ],
  },
  woodGrain: {
    title: 'Veines du bois',
    summary: 'Pour une fois, les traces sont exactement ce qu’il faut.',
    steps: [
      'Tirez le brun le plus clair à la pointe biseautée le long de chaque planche, en traits qui se chevauchent.',
      'À sec, dessinez un nœud entouré de longues lignes ondulées avec le brun moyen.',
      'Réservez la pointe du plus foncé aux joints et au cœur du nœud.',
    ],
  },
  foliage: {
    title: 'Feuillage par touches',
    summary: 'Appuyez le flanc de la pointe pinceau et vous obtenez une feuille.',
    steps: [
      'Posez des bouquets de touches vert clair en laissant des trouées de ciel.',
      'Ajoutez le vert moyen sur la moitié basse de chaque bouquet.',
      'À sec, glissez un peu de vert foncé dessous.',
      'Dessinez le tronc et ne montrez les branches que dans les trouées.',
    ],
  },
  fabricFolds: {
    title: 'Plis du tissu',
    summary: 'Donnez à chaque pli un bord doux et un bord net.',
    steps: [
      'Dessinez un tissu suspendu aux plis en éventail et remplissez-le du ton le plus clair.',
      'Tirez un long triangle du ton moyen dans chaque pli.',
      'Adoucissez un seul côté de chaque triangle avec le marqueur le plus clair.',
      'À sec, ajoutez une fine ligne foncée au creux du pli.',
    ],
  },
  gemstone: {
    title: 'Pierre à facettes',
    summary: 'Des aplats et des sauts francs du clair au foncé font scintiller une pierre.',
    steps: [
      'Tracez à la règle le contour d’une pierre et divisez-la en triangles.',
      'Laissez une facette blanche et remplissez les autres du ton le plus clair.',
      'Posez les tons foncés sur l’encre sèche, sans que deux facettes voisines soient identiques.',
      'Repassez quelques arêtes au stylo gel blanc.',
    ],
  },
  sunset: {
    title: 'Couchant en quatre couleurs',
    summary: 'Montez depuis l’horizon en empiétant sur chaque bande tant qu’elle est humide.',
    steps: [
      'Tracez un cadre de la taille d’une carte à jouer et posez le jaune à l’horizon.',
      'Ajoutez l’orange, le rose et le violet en fondant chaque raccord avec la couleur la plus claire.',
      'À sec, superposez le violet en une silhouette de collines ou de toits.',
    ],
  },
  randomTrio: {
    title: 'Bonne pioche',
    summary: 'Trois de vos marqueurs, tirés au sort chaque jour. Pas d’échange.',
    steps: [
      'Faites un échantillon des trois marqueurs et de chaque paire superposée.',
      'Classez-les en clair, moyen et foncé.',
      'Dessinez l’objet le plus proche selon ses valeurs, sans tenir compte de ses vraies couleurs.',
    ],
  },
  monochrome: {
    title: 'Nature morte en camaïeu',
    summary: 'Avec une seule teinte, l’ombre et la lumière font tout le travail.',
    steps: [
      'Éclairez de côté une tasse et une cuillère, puis esquissez-les.',
      'Couvrez tout sauf les reflets avec le ton le plus clair.',
      'Montez les ombres avec les deux tons moyens.',
      'Gardez le plus foncé pour le contact des objets avec la table.',
    ],
  },
  threeValues: {
    title: 'Clair, moyen, foncé',
    summary:
      'Préparez une image avec votre marqueur le plus pâle, le plus foncé et un entre les deux.',
    steps: [
      'Dessinez trois cadres de la taille d’une boîte d’allumettes.',
      'Posez la même vue dans chacun, en aplats et sans contours.',
      'Faites dominer un marqueur différent par cadre, plissez les yeux et gardez le plus fort.',
    ],
  },
  rainyStreet: {
    title: 'Un parapluie rouge',
    summary: 'Une seule couleur vive chante dans une rue grise.',
    steps: [
      'Posez les immeubles lointains en gris clair et les plus proches en gris moyen.',
      'Ajoutez un passant dans le gris le plus foncé et ne coloriez en rouge que le parapluie.',
      'Étirez chaque couleur vers le bas sur le trottoir pour les reflets mouillés.',
    ],
  },
  citrus: {
    title: 'Tranches d’agrumes',
    summary: 'Rendez le fruit juteux en laissant de fins éclats de papier blanc.',
    steps: [
      'Dessinez trois tranches qui se chevauchent et divisez-les en quartiers.',
      'Couvrez les quartiers de jaune pâle en gardant les membranes blanches.',
      'Effilez du jaune, de l’orange ou du vert de l’extérieur vers le centre.',
      'Cerclez chaque tranche de deux couches de sa couleur.',
    ],
  },
  goldfish: {
    title: 'Poisson rouge sur bleu',
    summary: 'L’orange et le bleu sont opposés et s’avivent l’un l’autre.',
    steps: [
      'Coloriez le poisson en orange clair et effilez l’orange soutenu sur le dos et les nageoires.',
      'Laissez sécher, puis remplissez l’eau de bleu pâle sans toucher le poisson.',
      'Ajoutez des ondulations et une ombre en bleu soutenu. Évitez les superpositions, qui ternissent.',
    ],
  },
  galaxy: {
    title: 'Galaxie de poche',
    summary: 'Taches et auréoles sont les bienvenues dans ce petit ciel de nuit.',
    steps: [
      'Tapotez des taches roses et turquoise dans un cercle.',
      'Entourez-les de violet, puis remplissez jusqu’au bord avec le bleu le plus foncé.',
      'Tapotez les couleurs claires sur les raccords pour former des nuages.',
      'À sec, piquez des étoiles au stylo gel blanc.',
    ],
  },
  mistyMountains: {
    title: 'Montagnes dans la brume',
    summary: 'Créez la distance avec quatre crêtes, de plus en plus foncées vers l’avant.',
    steps: [
      'Dessinez quatre lignes de crête qui se chevauchent.',
      'Remplissez la plus lointaine du marqueur le plus pâle et estompez sa base au blender.',
      'Laissez sécher chaque crête, foncez la suivante et estompez-la avec le marqueur précédent.',
      'Ajoutez de petits sapins sur la crête la plus proche.',
    ],
  },
  succulent: {
    title: 'Succulente rosée',
    summary: 'Travaillez un petit dégradé du vert au rose sur chaque feuille.',
    steps: [
      'Dessinez une rosette en partant du centre.',
      'Feuille par feuille, posez le vert pâle et foncez la base avec le vert moyen.',
      'Sur l’encre encore humide, effilez le rose depuis la pointe.',
      'Remplissez les creux entre les feuilles avec le vert le plus foncé.',
    ],
  },
  coffee: {
    title: 'Pause café',
    summary: 'Dessinez votre tasse vue de dessus avant qu’elle ne refroidisse.',
    steps: [
      'Tracez des cercles pour la soucoupe, la tasse et le café, avec un cœur dans la mousse.',
      'Remplissez le café de couleur crème en laissant le cœur blanc.',
      'Fondez le caramel et le brun foncé depuis le bord.',
      'Ombrez de gris un côté de la porcelaine blanche.',
    ],
  },
  autumnLeaves: {
    title: 'Feuilles d’automne',
    summary: 'Trois feuilles, quatre marqueurs et jamais le même dégradé.',
    steps: [
      'Suivez le contour de trois vraies feuilles et remplissez la première de jaune.',
      'Tapotez l’orange et le rouge dans l’encre humide et fondez les bords au jaune.',
      'Changez les proportions pour les deux autres feuilles.',
      'À sec, dessinez nervures et taches en brun.',
    ],
  },
  macarons: {
    title: 'Macarons pastel',
    summary: 'Donnez du volume sans aucun marqueur foncé.',
    steps: [
      'Dessinez une pile penchée de quatre macarons, chacun de sa couleur.',
      'À sec, ombrez le dessous de chaque coque d’une seconde couche.',
      'Pointillez les collerettes et posez un glacis lilas là où ils se touchent.',
    ],
  },
  neonSign: {
    title: 'Enseigne au néon',
    summary: 'Faites briller le papier blanc en assombrissant tout autour.',
    steps: [
      'Tracez au crayon un mot court en tubes arrondis.',
      'Entourez les tubes d’un large halo rose pâle en les laissant blancs.',
      'Fondez vers l’extérieur en rose vif, en violet, puis dans la couleur la plus foncée.',
      'Retouchez les tubes au stylo gel blanc.',
    ],
  },
  tilePattern: {
    title: 'Carreau du jour',
    summary: 'Transformez quatre marqueurs pris au hasard en un motif qui semble voulu.',
    steps: [
      'Tracez une grille de quatre cases sur quatre, avec dans chacune un quart de cercle tourné autrement.',
      'Choisissez une couleur principale, deux secondaires et un accent.',
      'Remplissez du clair au foncé en laissant sécher chaque forme avant sa voisine.',
    ],
  },
  beetle: {
    title: 'Scarabée bijou',
    summary: 'Variez la teinte en plus de la valeur et la carapace s’irise.',
    steps: [
      'Dessinez un scarabée et réservez un long reflet blanc sur chaque élytre.',
      'Cerclez les reflets de vert anis, puis d’émeraude, de bleu et de violet.',
      'Fondez chaque raccord avec la couleur la plus claire.',
      'Sur l’encre sèche, dessinez pattes et antennes au fineliner.',
    ],
  },
  jellyfish: {
    title: 'Méduse sans contour',
    summary: 'Oubliez le trait et laissez les couches transparentes créer la forme.',
    steps: [
      'Peignez un dôme du rose le plus pâle, sans crayonné.',
      'Laissez filer dessous de longs rubans roses, lilas et bleu d’eau en variant la pression.',
      'À sec, croisez d’autres rubans et pointillez le bord avec la couleur la plus soutenue.',
    ],
  },
  snowShadows: {
    title: 'Ombres sur la neige',
    summary: 'Dessinez la neige en coloriant tout sauf la neige.',
    steps: [
      'Posez un ciel pêche pâle au-dessus d’une pente blanche.',
      'Étirez de longues ombres bleu pâle depuis l’emplacement des arbres.',
      'Renforcez le départ de chaque ombre en bleu lavande.',
      'À sec, ajoutez des arbres nus avec la couleur la plus foncée.',
    ],
  },
  shopfront: {
    title: 'Petite devanture',
    summary: 'Croquez votre boutique préférée en cinq marqueurs et quelques traits libres.',
    steps: [
      'Dessinez la façade au fineliner résistant à l’alcool et laissez sécher cinq minutes.',
      'Posez le mur, la porte et le store rayé à la pointe biseautée.',
      'Remplissez les vitres de la couleur la plus foncée en laissant des éclats obliques.',
      'Passez un glacis gris sous le store et les appuis de fenêtre.',
    ],
  },
  kingfisher: {
    title: 'Martin-pêcheur',
    summary: 'Réunissez dégradés, traits effilés et couches dans un petit oiseau.',
    steps: [
      'Esquissez l’oiseau en gardant blanches la gorge et la tache du cou.',
      'Fondez la poitrine de l’orange clair au roux.',
      'Couvrez la tête et l’aile de turquoise puis, à sec, ajoutez de courts traits bleu profond.',
      'Finissez le bec et l’œil au marqueur le plus foncé, avec un point de gel blanc.',
    ],
  },
};
