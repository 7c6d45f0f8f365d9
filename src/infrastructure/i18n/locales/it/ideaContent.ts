import type { ideaContent as english } from '../en/ideaContent';

export const ideaContent: typeof english = {
  evenFill: {
    title: 'Campitura uniforme',
    summary:
      'Le striature nascono dove l’inchiostro bagnato tocca quello asciutto. Tieni umido il bordo e spariscono.',
    steps: [
      'Disegna un quadrato di 4 cm e metti un foglio di scarto sotto la pagina.',
      'Parti da un angolo e colora a piccoli cerchi sovrapposti.',
      'Procedi sempre lungo il bordo umido, senza contornare prima la forma.',
      'Lascia asciugare e dai una seconda mano se restano chiazze.',
    ],
  },
  layering: {
    title: 'Un pennarello, tre toni',
    summary:
      'L’inchiostro ad alcol è trasparente: ogni strato asciutto intensifica lo stesso colore.',
    steps: [
      'Disegna un cubo e copri le tre facce con una mano veloce.',
      'Aspetta un minuto e ripassa le due facce laterali.',
      'Quando sono asciutte, dai altre due mani alla faccia opposta alla luce.',
    ],
  },
  wetBlend: {
    title: 'Sfumatura sul bagnato',
    summary: 'Fondi toni vicini in una sfumatura morbida finché la carta è umida.',
    steps: [
      'Impregna una breve striscia con il pennarello più chiaro.',
      'Coprine subito due terzi con il tono medio e l’ultimo terzo con il più scuro.',
      'Strofina il bordo scuro con il tono medio.',
      'Ammorbidisci l’altro bordo con il pennarello più chiaro.',
    ],
  },
  flicking: {
    title: 'Tratto rapido (flicking)',
    summary: 'Un tratto rapido che nasce pieno e finisce a punta, per erba, pelo e ciglia.',
    steps: [
      'Appoggia la punta a pennello e falla scorrere sollevandola dal foglio.',
      'Tira verso l’alto una serie di fili d’erba chiari, variando lunghezza e inclinazione.',
      'Lascia asciugare e aggiungi tratti più corti con il tono medio.',
      'Finisci con qualche tratto scuro alla base.',
    ],
  },
  feathering: {
    title: 'Intreccia due colori',
    summary: 'Unisci due colori lontani intrecciando le code dei loro tratti.',
    steps: [
      'Tira tratti del colore chiaro da un capo della striscia fin oltre la metà.',
      'Gira il foglio e tira il colore scuro dall’altro capo.',
      'Ripeti con poca pressione finché le punte si fondono e termina con il colore chiaro.',
    ],
  },
  sphere: {
    title: 'Ombreggia una sfera',
    summary: 'Punto luce, ombra propria e luce riflessa trasformano un cerchio in una palla.',
    steps: [
      'Riempi un cerchio con il tono più chiaro, lasciando un punto bianco in alto a sinistra.',
      'Stendi ad arco i due toni successivi in basso a destra.',
      'Aggiungi una mezzaluna del più scuro poco prima del bordo, per conservare la luce riflessa.',
      'Sfuma dallo scuro al chiaro finché l’inchiostro è bagnato.',
    ],
  },
  tipToTip: {
    title: 'Punta contro punta',
    summary: 'Preleva inchiostro scuro con una punta chiara per creare i toni che non hai.',
    steps: [
      'Tieni la punta a pennello chiara contro quella scura per tre secondi.',
      'Parti dalla zona più scura e vai verso la luce. L’inchiostro scuro si esaurisce man mano.',
      'Preleva altro inchiostro per ogni tratto o petalo.',
      'Scarabocchia su un foglio di scarto finché la punta chiara torna pulita.',
    ],
  },
  blenderLifting: {
    title: 'Schiarisci con il blender',
    summary: 'Il blender incolore sposta l’inchiostro e lascia macchie chiare dal bordo scuro.',
    steps: [
      'Riempi una zona con il colore chiaro, scurisci la base con l’altro e lascia asciugare.',
      'Tieni la punta del blender sul foglio da due a cinque secondi per ogni bolla.',
      'Lascia asciugare e ripeti su quelle che vuoi più chiare.',
      'Pulisci la punta del blender su un foglio di scarto.',
    ],
  },
  fadeToWhite: {
    title: 'Sfuma nel bianco',
    summary: 'Fai svanire un colore tenue nella carta, per cieli, vapore e oggetti bianchi.',
    steps: [
      'Inumidisci con il blender incolore il lato che resterà bianco.',
      'Tira tratti del colore più tenue dall’altro lato verso la zona umida.',
      'Rinforza l’inizio con il secondo colore e uniforma con il primo.',
      'Passa il blender dal bianco verso il colore.',
    ],
  },
  greyUnderpainting: {
    title: 'Base in grigio',
    summary: 'Risolvi prima le ombre in grigio, poi stendi il colore in una sola mano.',
    steps: [
      'Disegna una pera e modellala con il grigio chiaro.',
      'Metti il grigio più scuro nell’ombra propria e sotto il frutto.',
      'Lascia asciugare del tutto i grigi.',
      'Copri la pera con una mano veloce di colore, senza strofinare.',
    ],
  },
  glazing: {
    title: 'Mescola a velature',
    summary: 'Stendi un colore tenue su un altro e ne ottieni un terzo.',
    steps: [
      'Disegna tre cerchi sovrapposti e riempine uno con il colore più chiaro.',
      'Lascia asciugare bene e riempi il secondo in una sola passata.',
      'Fai asciugare di nuovo e riempi il terzo.',
      'Annota i codici accanto a ogni mescolanza per poterla ripetere.',
    ],
  },
  stippling: {
    title: 'Puntinismo',
    summary: 'Crea ombre morbide e granulose solo con i punti.',
    steps: [
      'Tieni in verticale il pennarello più chiaro e punteggia la forma, diradando verso la luce.',
      'Punteggia la metà in ombra con il tono medio.',
      'Infittisci i punti più scuri sul bordo in ombra. Tocca appena, perché l’inchiostro si allarga sotto la punta.',
    ],
  },
  skin: {
    title: 'Pelle morbida',
    summary: 'Una base, un rosa e due ombre danno calore e volume a un viso.',
    steps: [
      'Riempi il viso in modo uniforme con il tono di base, lasciando bianchi gli occhi.',
      'Sul colore ancora umido, ombreggia sotto capelli, naso e mento con il secondo tono.',
      'Picchietta il rosa sulle guance e ammorbidisci i bordi con la base.',
      'A colore asciutto, aggiungi tocchi del tono più scuro. Per una pelle più scura, usalo come base.',
    ],
  },
  hair: {
    title: 'Capelli lucidi',
    summary: 'Tira i tratti dai due capi e lascia che il vuoto diventi il riflesso.',
    steps: [
      'Segna a matita una fascia curva per il riflesso e copri i capelli con il tono più chiaro.',
      'Tira il tono medio dalle radici e dalle punte verso la fascia.',
      'Aggiungi tratti più corti e scuri sulla riga e dietro il collo.',
      'Traccia qualche capello attraverso il riflesso, senza sfumarlo.',
    ],
  },
  glass: {
    title: 'Vetro trasparente',
    summary: 'Il vetro è quasi tutto carta bianca, con poche forme nette.',
    steps: [
      'Segna a matita i riflessi di un bicchiere e lasciali bianchi.',
      'Passa il colore più tenue lungo i lati e nell’acqua.',
      'A colore asciutto, aggiungi forme nette del tono medio su orlo, livello dell’acqua e fondo.',
      'Metti accenti sottili e scuri dove il vetro è più spesso.',
    ],
  },
  metal: {
    title: 'Metallo lucido',
    summary: 'La lucentezza nasce dal tono più scuro proprio accanto al bianco.',
    steps: [
      'Disegna una lattina e tira strisce grigio chiaro con la punta a scalpello, lasciandone una bianca.',
      'Aggiungi strisce più strette di grigio medio e lascia asciugare.',
      'Passa il grigio più scuro accanto alla striscia bianca e sul bordo opposto.',
      'Illumina l’orlo con una penna gel bianca.',
    ],
  },
  woodGrain: {
    title: 'Venature del legno',
    summary: 'Per una volta, le striature sono proprio ciò che serve.',
    steps: [
      'Tira il marrone più chiaro lungo ogni asse con la punta a scalpello, sovrapponendo i tratti.',
      'A colore asciutto, disegna un nodo e lunghe linee ondulate intorno con il marrone medio.',
      'Usa la punta del più scuro per le fessure e il cuore del nodo.',
    ],
  },
  foliage: {
    title: 'Fogliame a tocchi',
    summary: 'Premi di lato la punta a pennello ed ecco una foglia.',
    steps: [
      'Picchietta gruppi radi con il verde più chiaro, lasciando spiragli di cielo.',
      'Aggiungi il verde medio sulla metà inferiore di ogni gruppo.',
      'A colore asciutto, metti un po’ di verde scuro al di sotto.',
      'Disegna il tronco e mostra i rami solo negli spiragli.',
    ],
  },
  fabricFolds: {
    title: 'Pieghe del tessuto',
    summary: 'Dai a ogni piega un bordo morbido e uno netto.',
    steps: [
      'Disegna un telo appeso con pieghe a ventaglio e riempilo con il tono più chiaro.',
      'Tira un lungo cuneo del tono medio in ogni piega.',
      'Ammorbidisci un solo lato di ogni cuneo con il pennarello più chiaro.',
      'A colore asciutto, aggiungi una linea sottile e scura nel punto più profondo.',
    ],
  },
  gemstone: {
    title: 'Gemma sfaccettata',
    summary: 'Forme piatte e salti bruschi dal chiaro allo scuro fanno brillare una pietra.',
    steps: [
      'Traccia con il righello il contorno di una gemma e dividila in triangoli.',
      'Lascia bianca una faccetta e riempi le altre con il tono più chiaro.',
      'Stendi i toni scuri sull’inchiostro asciutto, senza ripeterli su faccette vicine.',
      'Ripassa qualche spigolo con una penna gel bianca.',
    ],
  },
  sunset: {
    title: 'Tramonto a quattro colori',
    summary: 'Sali dall’orizzonte e sovrapponi ogni fascia finché è bagnata.',
    steps: [
      'Traccia un riquadro grande come una carta da gioco e stendi il giallo all’orizzonte.',
      'Aggiungi fasce arancioni, rosa e viola, sfumando ogni giunzione con il colore più chiaro.',
      'A colore asciutto, stratifica il viola in una sagoma di colline o tetti.',
    ],
  },
  randomTrio: {
    title: 'Pesca fortunata',
    summary: 'Tre dei tuoi pennarelli, estratti a sorte ogni giorno. Niente cambi.',
    steps: [
      'Fai un campione dei tre pennarelli e di ogni coppia sovrapposta.',
      'Ordinali in chiaro, medio e scuro.',
      'Disegna l’oggetto più vicino sul tavolo seguendo i chiaroscuri e ignorando i colori reali.',
    ],
  },
  monochrome: {
    title: 'Natura morta monocroma',
    summary: 'Con una sola tinta, luce e ombra fanno tutto il lavoro.',
    steps: [
      'Illumina di lato una tazza e un cucchiaio e abbozzali.',
      'Copri tutto tranne i riflessi con il tono più chiaro.',
      'Costruisci le ombre con i due toni medi.',
      'Tieni il più scuro per i punti in cui gli oggetti toccano il tavolo.',
    ],
  },
  threeValues: {
    title: 'Chiaro, medio, scuro',
    summary: 'Progetta un’immagine con il tuo pennarello più chiaro, il più scuro e uno a metà.',
    steps: [
      'Disegna tre riquadri grandi come una scatola di fiammiferi.',
      'Imposta in ognuno la stessa veduta, a forme piatte e senza contorni.',
      'Fai dominare ogni volta un pennarello diverso, socchiudi gli occhi e scegli il riquadro migliore.',
    ],
  },
  rainyStreet: {
    title: 'Un ombrello rosso',
    summary: 'Un solo colore acceso risalta in una strada grigia.',
    steps: [
      'Stendi i palazzi lontani in grigio chiaro e quelli vicini in grigio medio.',
      'Aggiungi un passante con il grigio più scuro e colora di rosso solo l’ombrello.',
      'Trascina ogni colore in basso sul marciapiede per i riflessi bagnati.',
    ],
  },
  citrus: {
    title: 'Fette di agrumi',
    summary: 'Lascia fili di carta bianca per rendere succosa la frutta.',
    steps: [
      'Disegna tre fette sovrapposte e dividile in spicchi.',
      'Copri gli spicchi di giallo tenue, lasciando bianche le pellicine.',
      'Tira tratti gialli, arancioni o verdi dall’esterno di ogni spicchio verso il centro.',
      'Borda ogni fetta con due mani del suo colore.',
    ],
  },
  goldfish: {
    title: 'Pesce rosso nel blu',
    summary: 'Arancione e blu sono opposti e si accendono a vicenda.',
    steps: [
      'Colora il pesce di arancione chiaro e tira quello intenso su dorso e pinne.',
      'Lascia asciugare e riempi l’acqua di azzurro senza toccare il pesce.',
      'Aggiungi onde e un’ombra con il blu intenso. Evita le sovrapposizioni, che sporcano il colore.',
    ],
  },
  galaxy: {
    title: 'Galassia tascabile',
    summary: 'Macchie e aloni sono benvenuti in questo piccolo cielo notturno.',
    steps: [
      'Picchietta chiazze rosa e turchesi dentro un cerchio.',
      'Circondale di viola e riempi fino al bordo con il blu più scuro.',
      'Picchietta di nuovo i colori chiari sulle giunzioni per formare nubi.',
      'A colore asciutto, punteggia le stelle con una penna gel bianca.',
    ],
  },
  mistyMountains: {
    title: 'Monti nella nebbia',
    summary: 'Crea distanza con quattro crinali, ognuno più scuro di quello dietro.',
    steps: [
      'Disegna quattro crinali sovrapposti.',
      'Riempi il più lontano con il pennarello più tenue e sfumane la base con il blender.',
      'Fai asciugare ogni crinale, colora il successivo più scuro e sfumalo con il pennarello precedente.',
      'Aggiungi piccoli pini sul crinale più vicino.',
    ],
  },
  succulent: {
    title: 'Succulenta rosata',
    summary: 'Prova una piccola sfumatura dal verde al rosa su ogni foglia.',
    steps: [
      'Disegna una rosetta dal centro verso l’esterno.',
      'Una foglia alla volta, stendi il verde chiaro e scurisci la base con il verde medio.',
      'Sul colore ancora umido, tira il rosa dalla punta verso l’interno.',
      'Riempi gli spazi tra le foglie con il verde più scuro.',
    ],
  },
  coffee: {
    title: 'Pausa caffè',
    summary: 'Disegna la tua tazza dall’alto prima che si raffreddi.',
    steps: [
      'Disegna dei cerchi per piattino, tazza e caffè, con un cuore nella schiuma.',
      'Riempi il caffè di color crema, lasciando bianco il cuore.',
      'Sfuma il caramello e il marrone scuro partendo dal bordo.',
      'Ombreggia di grigio un lato della porcellana bianca.',
    ],
  },
  autumnLeaves: {
    title: 'Foglie d’autunno',
    summary: 'Tre foglie, quattro pennarelli e nessuna sfumatura uguale.',
    steps: [
      'Traccia il contorno di tre foglie vere e riempi la prima di giallo.',
      'Picchietta arancione e rosso sull’inchiostro bagnato e fondi i bordi con il giallo.',
      'Cambia le proporzioni nelle altre due foglie.',
      'A colore asciutto, disegna nervature e macchie in marrone.',
    ],
  },
  macarons: {
    title: 'Macaron pastello',
    summary: 'Rendi il volume senza un solo pennarello scuro.',
    steps: [
      'Disegna una pila storta di quattro macaron, ognuno del suo colore.',
      'A colore asciutto, ombreggia la parte bassa di ogni guscio con una seconda mano.',
      'Punteggia i bordi increspati e vela di lilla dove uno poggia sull’altro.',
    ],
  },
  neonSign: {
    title: 'Insegna al neon',
    summary: 'Fai brillare la carta bianca scurendo tutto ciò che la circonda.',
    steps: [
      'Disegna a matita una parola breve con tubi arrotondati.',
      'Colora intorno un ampio alone rosa tenue, lasciando bianchi i tubi.',
      'Sfuma verso l’esterno con rosa acceso, viola e il tuo colore più scuro.',
      'Ritocca i tubi con una penna gel bianca.',
    ],
  },
  tilePattern: {
    title: 'Piastrella del giorno',
    summary: 'Trasforma quattro pennarelli a caso in un motivo che sembra studiato.',
    steps: [
      'Traccia una griglia quattro per quattro e disegna in ogni casella un quarto di cerchio, ruotandolo ogni volta.',
      'Scegli un colore principale, due di supporto e un accento.',
      'Riempi dal chiaro allo scuro, lasciando asciugare ogni forma prima della vicina.',
    ],
  },
  beetle: {
    title: 'Coleottero gioiello',
    summary: 'Cambia la tinta insieme al tono e la corazza diventa cangiante.',
    steps: [
      'Disegna un coleottero e lascia un lungo riflesso bianco su ogni elitra.',
      'Circonda i riflessi di lime, poi di smeraldo, blu e viola.',
      'Sfuma ogni giunzione con il colore più chiaro.',
      'A inchiostro asciutto, disegna zampe e antenne con un fineliner.',
    ],
  },
  jellyfish: {
    title: 'Medusa senza linee',
    summary: 'Rinuncia al contorno e lascia che gli strati trasparenti creino la forma.',
    steps: [
      'Dipingi una cupola con il rosa più tenue, senza matita sotto.',
      'Fai scendere lunghi nastri rosa, lilla e acquamarina, variando la pressione.',
      'A colore asciutto, incrociali con altri nastri e punteggia l’orlo con il colore più intenso.',
    ],
  },
  snowShadows: {
    title: 'Ombre sulla neve',
    summary: 'Disegna la neve colorando tutto tranne la neve.',
    steps: [
      'Stendi un cielo pesca tenue sopra un pendio bianco.',
      'Allunga ombre azzurre lungo il pendio dal punto in cui sorgeranno gli alberi.',
      'Rinforza l’inizio di ogni ombra con il blu lavanda.',
      'A colore asciutto, aggiungi alberi spogli con il colore più scuro.',
    ],
  },
  shopfront: {
    title: 'Piccola bottega',
    summary: 'Ritrai il tuo negozio preferito con cinque pennarelli e tratti sciolti.',
    steps: [
      'Disegna la facciata con un fineliner resistente all’alcol e lascia asciugare cinque minuti.',
      'Stendi muro, porta e tenda a righe con la punta a scalpello.',
      'Riempi le vetrine con il colore più scuro, lasciando riflessi diagonali.',
      'Vela di grigio sotto la tenda e i davanzali.',
    ],
  },
  kingfisher: {
    title: 'Martin pescatore',
    summary: 'Riunisci sfumature, tratti rapidi e strati in un piccolo uccello.',
    steps: [
      'Abbozza l’uccello lasciando bianche la gola e la macchia sul collo.',
      'Sfuma il petto dall’arancione chiaro al ruggine.',
      'Copri testa e ala di turchese e, a colore asciutto, aggiungi brevi tratti blu intenso.',
      'Completa becco e occhio con il pennarello più scuro e un punto di gel bianco.',
    ],
  },
};
