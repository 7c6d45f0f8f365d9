import type { ideaContent as english } from '../en/ideaContent';

export const ideaContent: typeof english = {
  evenFill: {
    title: 'Gleichmäßige Fläche',
    summary:
      'Streifen entstehen, wo nasse Tinte auf trockene trifft. Halte die Kante nass, dann verschwinden sie.',
    steps: [
      'Zeichne ein Quadrat von 4 cm und lege ein Schmierblatt unter die Seite.',
      'Beginne in einer Ecke und male in kleinen, überlappenden Kreisen.',
      'Arbeite immer an der nassen Kante weiter. Umrande die Form nicht vorher.',
      'Lass alles trocknen und trage bei Flecken eine zweite Schicht auf.',
    ],
  },
  layering: {
    title: 'Ein Marker, drei Töne',
    summary: 'Alkoholtinte ist transparent, daher vertieft jede trockene Schicht dieselbe Farbe.',
    steps: [
      'Zeichne einen Würfel und fülle alle drei Flächen mit einer schnellen Schicht.',
      'Warte eine Minute und übermale die beiden Seitenflächen.',
      'Gib der lichtabgewandten Fläche nach dem Trocknen zwei weitere Schichten.',
    ],
  },
  wetBlend: {
    title: 'Nass in Nass',
    summary: 'Verschmilz benachbarte Töne zu einem weichen Verlauf, solange das Papier feucht ist.',
    steps: [
      'Tränke einen kurzen Streifen mit dem hellsten Marker.',
      'Übermale sofort zwei Drittel mit dem mittleren Ton und das letzte Drittel mit dem dunkelsten.',
      'Reibe mit dem mittleren Ton über die dunkle Kante.',
      'Verblende die andere Kante mit dem hellsten Marker.',
    ],
  },
  flicking: {
    title: 'Flicking',
    summary:
      'Ein schneller Strich, der satt beginnt und spitz ausläuft – für Gras, Fell und Wimpern.',
    steps: [
      'Setze die Pinselspitze auf und hebe sie im Schwung vom Papier ab.',
      'Ziehe eine Reihe heller Halme nach oben, verschieden lang und geneigt.',
      'Lass sie trocknen und ergänze kürzere Striche im mittleren Ton.',
      'Setze zum Schluss ein paar dunkle Striche an die Wurzeln.',
    ],
  },
  feathering: {
    title: 'Zwei Farben verzahnen',
    summary: 'Verbinde zwei ganz verschiedene Farben über ihre auslaufenden Striche.',
    steps: [
      'Ziehe die hellere Farbe mit Schwung von einem Ende des Streifens bis knapp über die Mitte.',
      'Drehe das Blatt und ziehe die dunklere vom anderen Ende her.',
      'Wiederhole das mit wenig Druck, bis die Spitzen verschmelzen, und ende mit der helleren Farbe.',
    ],
  },
  sphere: {
    title: 'Kugel schattieren',
    summary: 'Glanzlicht, Kernschatten und Reflexlicht machen aus einem Kreis eine Kugel.',
    steps: [
      'Fülle einen Kreis mit dem hellsten Ton und lass oben links einen Fleck weiß.',
      'Lege die nächsten beiden Töne im Bogen nach unten rechts.',
      'Setze eine dunkle Sichel knapp vor den Rand, damit ein Saum Reflexlicht bleibt.',
      'Verblende von dunkel nach hell, solange die Tinte nass ist.',
    ],
  },
  tipToTip: {
    title: 'Spitze an Spitze',
    summary: 'Nimm mit einer hellen Spitze dunkle Tinte auf und mische Töne, die dir fehlen.',
    steps: [
      'Halte die helle Pinselspitze drei Sekunden an die dunkle Spitze.',
      'Beginne an der dunkelsten Stelle und male zum Licht hin. Die dunkle Tinte wird dabei immer schwächer.',
      'Nimm für jeden Strich oder jedes Blütenblatt neue Tinte auf.',
      'Kritzle auf Schmierpapier, bis die helle Spitze wieder sauber malt.',
    ],
  },
  blenderLifting: {
    title: 'Aufhellen mit dem Blender',
    summary:
      'Ein farbloser Blender verdrängt Tinte und hinterlässt helle Flecken mit dunklem Rand.',
    steps: [
      'Fülle eine Fläche mit der helleren Farbe, dunkle sie unten mit der zweiten ab und lass sie trocknen.',
      'Halte den Blender für jede Blase zwei bis fünf Sekunden aufs Papier.',
      'Lass die Flecken trocknen und wiederhole es, wo sie heller werden sollen.',
      'Reinige die Spitze des Blenders auf Schmierpapier.',
    ],
  },
  fadeToWhite: {
    title: 'Verlauf ins Weiß',
    summary: 'Lass eine zarte Farbe im Papier verschwinden – für Himmel, Dampf und weiße Dinge.',
    steps: [
      'Befeuchte das Ende, das weiß bleiben soll, mit dem farblosen Blender.',
      'Ziehe die hellere Farbe mit Schwung vom anderen Ende in die feuchte Stelle.',
      'Vertiefe den Ansatz mit der zweiten Farbe und glätte ihn mit der ersten.',
      'Streiche mit dem Blender vom Weiß zur Farbe hin.',
    ],
  },
  greyUnderpainting: {
    title: 'Graue Untermalung',
    summary: 'Lege erst die Schatten in Grau an und dann die Farbe in einer einzigen Schicht.',
    steps: [
      'Zeichne eine Birne und modelliere sie mit dem hellen Grau.',
      'Setze das dunklere Grau in den Kernschatten und unter die Frucht.',
      'Lass die Grautöne ganz trocknen.',
      'Übermale die Birne zügig mit einer Schicht Farbe, ohne zu reiben.',
    ],
  },
  glazing: {
    title: 'Mischen mit Lasuren',
    summary: 'Lege eine zarte Farbe über eine andere und erhalte eine dritte.',
    steps: [
      'Zeichne drei überlappende Kreise und fülle einen mit der hellsten Farbe.',
      'Lass ihn ganz trocknen und fülle den zweiten in einem Zug.',
      'Lass auch ihn trocknen und fülle den dritten.',
      'Notiere die Codes neben jeder Mischung, um sie wiederholen zu können.',
    ],
  },
  stippling: {
    title: 'Punktieren',
    summary: 'Baue weiche, körnige Schatten nur aus Punkten auf.',
    steps: [
      'Halte den hellsten Marker senkrecht und punktiere die ganze Form, zum Licht hin lockerer.',
      'Punktiere die Schattenhälfte mit dem mittleren Ton.',
      'Setze die dunkelsten Punkte dicht an den Schattenrand. Tippe nur kurz, sonst breitet sich die Tinte aus.',
    ],
  },
  skin: {
    title: 'Weiche Haut',
    summary: 'Grundton, Rouge und zwei Schatten geben einem Gesicht Wärme und Form.',
    steps: [
      'Fülle das Gesicht gleichmäßig mit dem Grundton und lass die Augen weiß.',
      'Schattiere noch feucht mit dem zweiten Ton unter Haaren, Nase und Kinn.',
      'Tupfe Rosa auf die Wangen und verblende alle Kanten mit dem Grundton.',
      'Setze nach dem Trocknen kleine Akzente im dunkelsten Ton. Für dunklere Haut nimmst du ihn als Grundton.',
    ],
  },
  hair: {
    title: 'Glänzendes Haar',
    summary: 'Strichle von beiden Enden her, und die Lücke wird zum Glanz.',
    steps: [
      'Markiere ein gebogenes Glanzband mit Bleistift und grundiere das Haar im hellsten Ton.',
      'Ziehe den mittleren Ton vom Ansatz und von den Spitzen zum Band hin.',
      'Setze kürzere, dunkle Striche am Scheitel und im Nacken.',
      'Ziehe einzelne Haare durch den Glanz und verblende sie nicht.',
    ],
  },
  glass: {
    title: 'Klares Glas',
    summary: 'Glas ist vor allem freies Papier mit wenigen scharfen Formen.',
    steps: [
      'Markiere die Glanzlichter eines Trinkglases mit Bleistift und lass sie weiß.',
      'Ziehe die hellste Farbe an den Seiten entlang und durch das Wasser.',
      'Setze nach dem Trocknen scharfe Formen im mittleren Ton an Rand, Wasserlinie und Boden.',
      'Gib feine, dunkle Akzente dorthin, wo das Glas am dicksten ist.',
    ],
  },
  metal: {
    title: 'Poliertes Metall',
    summary: 'Glanz entsteht, wenn das tiefste Dunkel direkt neben Weiß liegt.',
    steps: [
      'Zeichne eine Dose und ziehe mit der Keilspitze hellgraue Längsstreifen. Einer bleibt weiß.',
      'Ergänze schmalere Streifen in mittlerem Grau und lass sie trocknen.',
      'Ziehe das dunkelste Grau neben den weißen Streifen und an die andere Kante.',
      'Betone den Rand mit einem weißen Gelstift.',
    ],
  },
  woodGrain: {
    title: 'Holzmaserung',
    summary: 'Hier sind Streifen ausnahmsweise genau richtig.',
    steps: [
      'Ziehe das hellste Braun mit der Keilspitze überlappend an jedem Brett entlang.',
      'Zeichne nach dem Trocknen im mittleren Braun ein Astloch und lange Wellenlinien darum.',
      'Nimm die Spitze des dunkelsten Markers für die Fugen und den Kern des Astlochs.',
    ],
  },
  foliage: {
    title: 'Getupftes Laub',
    summary: 'Drücke die Pinselspitze seitlich aufs Papier, und schon hast du ein Blatt.',
    steps: [
      'Tupfe lockere Büschel im hellsten Grün und lass Lücken für den Himmel.',
      'Tupfe das mittlere Grün auf die untere Hälfte jedes Büschels.',
      'Setze nach dem Trocknen etwas Dunkelgrün darunter.',
      'Zeichne den Stamm und zeige Äste nur in den Lücken.',
    ],
  },
  fabricFolds: {
    title: 'Stofffalten',
    summary: 'Gib jeder Falte eine weiche und eine harte Kante.',
    steps: [
      'Zeichne ein hängendes Tuch mit aufgefächerten Falten und fülle es mit dem hellsten Ton.',
      'Ziehe in jede Falte einen langen Keil im mittleren Ton.',
      'Verblende nur eine Seite jedes Keils mit dem hellsten Marker.',
      'Setze nach dem Trocknen eine feine, dunkle Linie in die tiefste Stelle.',
    ],
  },
  gemstone: {
    title: 'Edelstein mit Facetten',
    summary: 'Glatte Flächen und harte Sprünge von hell zu dunkel lassen einen Stein funkeln.',
    steps: [
      'Zeichne den Umriss eines Edelsteins mit dem Lineal und teile ihn in Dreiecke.',
      'Lass eine Facette weiß und fülle die übrigen mit dem hellsten Ton.',
      'Trage die dunkleren Töne auf trockener Tinte so auf, dass Nachbarn nie gleich sind.',
      'Ziehe einige Kanten mit einem weißen Gelstift nach.',
    ],
  },
  sunset: {
    title: 'Abendrot mit vier Markern',
    summary: 'Arbeite vom Horizont nach oben und überlappe jeden Streifen, solange er nass ist.',
    steps: [
      'Zeichne einen Rahmen in Spielkartengröße und lege Gelb an den Horizont.',
      'Ergänze Orange, Rosa und Violett und verblende jeden Übergang mit der helleren Farbe.',
      'Schichte nach dem Trocknen Violett zu einer Silhouette aus Hügeln oder Dächern.',
    ],
  },
  randomTrio: {
    title: 'Glücksgriff',
    summary: 'Drei deiner Marker, jeden Tag neu ausgelost. Tauschen gilt nicht.',
    steps: [
      'Male Farbproben der drei Marker und aller Überlagerungen von je zweien.',
      'Ordne sie nach hell, mittel und dunkel.',
      'Zeichne den nächstbesten Gegenstand auf deinem Tisch nur nach Helligkeit, egal welche Farben er hat.',
    ],
  },
  monochrome: {
    title: 'Stillleben in einer Farbe',
    summary: 'Bei nur einem Farbton müssen Licht und Schatten alles leisten.',
    steps: [
      'Beleuchte eine Tasse und einen Löffel von der Seite und skizziere sie.',
      'Fülle alles außer den Glanzlichtern mit dem hellsten Ton.',
      'Baue die Schatten mit den beiden mittleren Tönen auf.',
      'Setze den dunkelsten nur dort, wo die Dinge den Tisch berühren.',
    ],
  },
  threeValues: {
    title: 'Hell, mittel, dunkel',
    summary: 'Plane ein Bild mit deinem hellsten Marker, dem dunkelsten und einem dazwischen.',
    steps: [
      'Zeichne drei Rahmen, so groß wie eine Streichholzschachtel.',
      'Lege in jedem dasselbe Motiv an, flächig und ohne Umrisse.',
      'Lass jeweils einen anderen Marker vorherrschen, kneife die Augen zusammen und wähle das stärkste Bild.',
    ],
  },
  rainyStreet: {
    title: 'Ein roter Schirm',
    summary: 'Eine einzige kräftige Farbe leuchtet in einer grauen Straße.',
    steps: [
      'Lege ferne Häuser in hellem und nahe in mittlerem Grau an.',
      'Ergänze eine gehende Figur im dunkelsten Grau und male nur den Schirm rot.',
      'Ziehe jede Farbe als nasse Spiegelung senkrecht auf den Gehweg.',
    ],
  },
  citrus: {
    title: 'Zitrusscheiben',
    summary: 'Schmale weiße Lücken lassen Früchte saftig wirken.',
    steps: [
      'Zeichne drei überlappende Scheiben und teile sie in Segmente.',
      'Grundiere die Segmente hellgelb und lass die Häutchen weiß.',
      'Strichle Gelb, Orange oder Grün in jedem Segment von außen nach innen.',
      'Umrande jede Scheibe mit zwei Schichten ihrer Farbe.',
    ],
  },
  goldfish: {
    title: 'Goldfisch in Blau',
    summary: 'Orange und Blau sind Gegenfarben und bringen einander zum Leuchten.',
    steps: [
      'Male den Fisch hellorange und strichle das tiefere Orange über Rücken und Flossen.',
      'Lass ihn trocknen und fülle das Wasser hellblau bis knapp an den Fisch.',
      'Ergänze Wellen und Schatten im tieferen Blau. Vermeide Überlappungen, sie werden trüb.',
    ],
  },
  galaxy: {
    title: 'Kleine Galaxie',
    summary: 'In diesem kleinen Nachthimmel sind Flecken und Ränder willkommen.',
    steps: [
      'Tupfe Flecken in Pink und Türkis in einen Kreis.',
      'Umgib sie mit Violett und fülle bis zum Rand mit dem dunkelsten Blau.',
      'Tupfe die hellen Farben erneut auf die Übergänge, damit Wolken entstehen.',
      'Setze nach dem Trocknen Sterne mit einem weißen Gelstift.',
    ],
  },
  mistyMountains: {
    title: 'Berge im Nebel',
    summary: 'Schaffe Tiefe mit vier Bergketten, jede dunkler als die dahinter.',
    steps: [
      'Zeichne vier überlappende Bergkämme.',
      'Fülle den fernsten mit dem hellsten Marker und helle seinen Fuß mit dem Blender auf.',
      'Lass jeden Kamm trocknen, male den nächsten dunkler und verblende ihn mit dem vorigen Marker.',
      'Setze winzige Tannen auf den vordersten Kamm.',
    ],
  },
  succulent: {
    title: 'Sukkulente mit rosa Spitzen',
    summary: 'Übe auf jedem Blatt einen kleinen Verlauf von Grün zu Rosa.',
    steps: [
      'Zeichne eine Rosette von der Mitte nach außen.',
      'Male Blatt für Blatt hellgrün und vertiefe den Ansatz mit dem mittleren Grün.',
      'Strichle noch feucht Rosa von der Spitze nach innen.',
      'Fülle die Lücken zwischen den Blättern mit dem dunkelsten Grün.',
    ],
  },
  coffee: {
    title: 'Kaffeepause',
    summary: 'Zeichne deine Tasse von oben, bevor der Kaffee kalt wird.',
    steps: [
      'Zeichne Kreise für Untertasse, Tasse und Kaffee, mit einem Herz im Schaum.',
      'Fülle den Kaffee cremefarben und lass das Herz weiß.',
      'Verblende Karamell und Dunkelbraun vom Rand nach innen.',
      'Schattiere das weiße Porzellan auf einer Seite mit Grau.',
    ],
  },
  autumnLeaves: {
    title: 'Herbstblätter',
    summary: 'Drei Blätter, vier Marker und kein Verlauf wie der andere.',
    steps: [
      'Umfahre drei echte Blätter und fülle das erste mit Gelb.',
      'Tupfe Orange und Rot in die nasse Tinte und löse die Ränder mit Gelb an.',
      'Ändere bei den anderen beiden Blättern die Anteile.',
      'Zeichne nach dem Trocknen Adern und Flecken in Braun.',
    ],
  },
  macarons: {
    title: 'Macarons in Pastell',
    summary: 'Zeige Volumen ohne einen einzigen dunklen Marker.',
    steps: [
      'Zeichne einen schiefen Stapel aus vier Macarons, jedes in einer eigenen Farbe.',
      'Schattiere nach dem Trocknen jede Schale unten mit einer zweiten Schicht.',
      'Punktiere die rauen Ränder und lasiere Flieder, wo eines auf dem anderen liegt.',
    ],
  },
  neonSign: {
    title: 'Neonschild',
    summary: 'Bring weißes Papier zum Leuchten, indem du alles ringsum abdunkelst.',
    steps: [
      'Zeichne mit Bleistift ein kurzes Wort aus runden Röhren.',
      'Male einen breiten, zartrosa Schein darum und lass die Röhren weiß.',
      'Verblende nach außen über Pink und Violett bis zur dunkelsten Farbe.',
      'Bessere die Röhren mit einem weißen Gelstift nach.',
    ],
  },
  tilePattern: {
    title: 'Fliese des Tages',
    summary: 'Mach aus vier zufälligen Markern ein Muster, das geplant aussieht.',
    steps: [
      'Zeichne ein Raster aus vier mal vier Feldern mit je einem Viertelkreis, immer anders gedreht.',
      'Wähle eine Hauptfarbe, zwei Nebenfarben und einen Akzent.',
      'Male von hell nach dunkel und lass jede Form trocknen, bevor du die angrenzende füllst.',
    ],
  },
  beetle: {
    title: 'Prachtkäfer',
    summary: 'Ändere mit der Helligkeit auch den Farbton, und der Panzer schillert.',
    steps: [
      'Zeichne einen Käfer und lass auf jedem Deckflügel ein langes Glanzlicht weiß.',
      'Umrande die Glanzlichter mit Limette, dann Smaragd, Blau und Violett.',
      'Verblende jeden Übergang mit der helleren Farbe.',
      'Zeichne Beine und Fühler mit einem Fineliner, sobald die Tinte trocken ist.',
    ],
  },
  jellyfish: {
    title: 'Qualle ohne Linien',
    summary: 'Lass den Umriss weg und forme nur mit transparenten Schichten.',
    steps: [
      'Male ohne Vorzeichnung eine Kuppel im zartesten Rosa.',
      'Ziehe darunter lange Bänder in Rosa, Flieder und Aqua, mit wechselndem Druck.',
      'Kreuze sie nach dem Trocknen mit weiteren Bändern und punktiere den Saum in der tiefsten Farbe.',
    ],
  },
  snowShadows: {
    title: 'Schatten im Schnee',
    summary: 'Zeichne Schnee, indem du alles außer dem Schnee ausmalst.',
    steps: [
      'Lege einen zart pfirsichfarbenen Himmel über einen weißen Hang.',
      'Ziehe lange, hellblaue Schatten hangabwärts, von dort, wo die Bäume stehen werden.',
      'Vertiefe den Anfang jedes Schattens mit Lavendelblau.',
      'Ergänze nach dem Trocknen kahle Bäume in der dunkelsten Farbe.',
    ],
  },
  shopfront: {
    title: 'Kleiner Laden',
    summary: 'Halte deinen Lieblingsladen mit fünf Markern und lockeren Strichen fest.',
    steps: [
      'Zeichne die Fassade mit einem alkoholfesten Fineliner und lass sie fünf Minuten trocknen.',
      'Lege Wand, Tür und gestreifte Markise mit der Keilspitze an.',
      'Fülle die Fenster mit der dunkelsten Farbe und lass schräge Reflexe frei.',
      'Lasiere Grau unter Markise und Fensterbänke.',
    ],
  },
  kingfisher: {
    title: 'Eisvogel',
    summary: 'Vereine Verläufe, Flicking und Schichten in einem kleinen Vogel.',
    steps: [
      'Skizziere den Vogel und lass Kehle und Halsfleck weiß.',
      'Verblende die Brust von Hellorange zu Rostrot.',
      'Grundiere Kopf und Flügel türkis und setze nach dem Trocknen kurze, tiefblaue Striche.',
      'Male Schnabel und Auge mit dem dunkelsten Marker und setze mit weißem Gelstift einen Lichtpunkt.',
    ],
  },
};
