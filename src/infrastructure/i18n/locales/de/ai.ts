import type { ai as english } from '../en/ai';

export const ai: typeof english = {
  title: 'Optionale KI',
  switch: {
    label: 'KI-Vorschläge',
    offHint: 'Solange sie aus sind, geht Nibwise nie online',
    onHint: 'Du findest sie im Paletten-Editor',
  },
  disclosure: {
    title: 'Was dein Gerät verlässt',
    message: 'Nur wenn du einen Vorschlag anforderst, und nur an den Anbieter deiner Wahl.',
    ageLimit: 'Für diese KI-Dienste musst du mindestens 18 Jahre alt sein.',
    onDevice:
      'KI auf dem Gerät sendet, wo verfügbar, keine dieser Angaben. Androids KI-System lädt dafür ein Modell und sendet, sobald KI an ist, eigene Nutzungsdiagnosen an Google.',
    details:
      'Modus, Szene und Basismarker sind Beispiele; sie stammen aus der Palette, die du bearbeitest. Der Anbieter sieht auch deinen Schlüssel und deine IP-Adresse.',
    neverSent: 'Fotos, Notizen und Namen werden nie gesendet',
    consent: 'KI einschalten',
  },
  payload: {
    fields: {
      brands: 'Marke',
      paletteMode: 'Palettenmodus',
      scene: 'Szene',
      baseMarker: 'Basismarker',
      ownedMarkers: 'Deine Codes und Hex-Werte',
    },
    freeMode: 'Freie Wahl',
    none: 'Keine Angabe',
  },
  mode: 'Wo die KI läuft',
  modes: {
    device: 'Auf dem Gerät',
    key: 'Eigener Schlüssel',
  },
  provider: 'Anbieter',
  providerHints: {
    openrouter: 'Leitet die Anfrage an ein Google-Modell weiter und nutzt dein Guthaben',
    gemini: 'Geht direkt an Google, mit einem Schlüssel aus AI Studio',
  },
  key: {
    label: 'API-Schlüssel',
    title: 'Dein {{provider}}-Schlüssel',
    statuses: {
      saved: 'Gespeichert',
      missing: 'Fehlt',
    },
    hint: 'Erstelle einen auf {{keyPageAddress}}',
    replaceHint: 'Ein Schlüssel ist gespeichert. Ein neuer ersetzt ihn.',
    privacy: 'Bleibt im Schlüsselbund, nie in einer Sicherung',
    save: 'Speichern',
    remove: 'Entfernen',
    removal: {
      title: 'Schlüssel entfernen?',
      message: 'Er wird von diesem Gerät gelöscht. Bei {{provider}} bleibt er gültig.',
      confirm: 'Entfernen',
      failed: 'Der Schlüssel konnte nicht entfernt werden. Versuche es erneut.',
    },
    errors: {
      empty: 'Füge deinen Schlüssel ein oder tippe ihn ab',
      tooLong: 'Ein Schlüssel hat höchstens {{limit}} Zeichen',
      invalidCharacters:
        'Gib nur den Schlüssel ein, ohne Leerzeichen, Anführungszeichen oder anderen Text',
      emptyClipboard: 'Es gibt nichts einzufügen. Kopiere zuerst deinen Schlüssel.',
      writeFailed: 'Der Schlüssel konnte nicht gespeichert werden. Versuche es erneut.',
    },
  },
  model: {
    title: 'Modell auf dem Gerät',
    statuses: {
      checking: 'Wird geprüft …',
      downloadable: 'Android lädt es einmalig herunter. Es ist groß, nutze also WLAN.',
      downloading: 'Wird geladen. Du kannst diese Seite verlassen.',
      available: 'Bereit. Es funktioniert ohne Verbindung.',
    },
    download: 'Modell herunterladen',
    downloadFailures: {
      noDiskSpace: 'Der Speicher reicht nicht. Schaffe Platz und versuche es erneut.',
      interrupted:
        'Der Download ist fehlgeschlagen. Prüfe deine Verbindung und versuche es erneut.',
    },
    unsupported: 'Dieses Gerät kann KI nicht selbst ausführen.',
    useKey: 'Eigenen Schlüssel verwenden',
  },
  suggestion: {
    button: 'Mit KI vorschlagen',
    pendingHosted: '{{provider}} stellt eine Palette zusammen …',
    pendingOnDevice: 'Farben werden auf diesem Gerät gewählt …',
    applied: 'KI-Vorschlag an deine Marker angepasst',
    unchanged: 'Deine Palette bleibt unverändert.',
    enterKey: 'Jetzt eingeben',
    openSettings: 'Einstellungen',
  },
  failures: {
    offline: 'KI nicht verfügbar; die Offline-Funktionen bleiben nutzbar',
    connectionFailed: 'Der Anbieter ist nicht erreichbar. Prüfe deine Verbindung.',
    timeout: 'Die KI hat zu lange für die Antwort gebraucht.',
    missingKey: 'Für Vorschläge brauchst du deinen API-Schlüssel.',
    keyRejected: 'Der Anbieter hat deinen Schlüssel abgelehnt.',
    noCredit: 'Dein Konto beim Anbieter hat kein Guthaben mehr.',
    rateLimited: 'Du hast das Anfragelimit des Anbieters erreicht. Versuche es später.',
    unsupportedRegion:
      'Dieser Anbieter ist in deinem Land nicht oder nur mit Abrechnungskonto verfügbar.',
    modelNotFound: 'Der Anbieter hat dieses Modell nicht. Versuche den anderen.',
    requestRejected: 'Der KI-Dienst hat die Anfrage nicht angenommen.',
    serverError: 'Der Anbieter hat ein Serverproblem. Versuche es später.',
    blockedReply: 'Der Inhaltsfilter der KI hat die Antwort blockiert.',
    truncatedReply: 'Die Antwort der KI wurde abgeschnitten.',
    emptyReply: 'Die Antwort der KI war leer.',
    malformedReply: 'Die Antwort der KI war keine Palette.',
    modelUnavailable: 'Das Modell ist auf diesem Gerät nicht bereit.',
    modelBusy: 'Das Modell ist ausgelastet. Versuche es später und lass die App geöffnet.',
    noDiskSpace: 'Das Modell braucht mehr freien Speicher.',
    unexpected: 'Bei der KI ist ein unbekannter Fehler aufgetreten.',
  },
};
