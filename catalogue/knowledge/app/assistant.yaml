app_voice:
  questions:
    - Le micro
    - Dicter
    - Dicte
    - En vocal
    - Parler au lieu d’écrire
    - The microphone
    - Voice
    - Dictate
    - Talk or type?
  fr: Maintenez le micro pour parler, jusqu’à 60 secondes ; l’enregistrement n’est pas conservé. Il faut du réseau et l’autorisation du micro. Si la dictée n’est pas disponible, écrivez-moi.
  en: Hold the microphone to speak, for up to 60 seconds; the recording is not kept. It needs a signal and permission to use the microphone. If voice isn’t available, type instead.

app_limits:
  questions:
    - Combien de messages ?
    - Combien de questions ?
    - Limite de messages
    - Daily limit
  fr: Vous pouvez m’envoyer 50 messages par jour, de 500 caractères au plus. Les premiers secours restent disponibles au-delà.
  en: You can send me 50 messages a day, of up to 500 characters each. First aid stays available past that limit.

app_first_aid:
  questions:
    - Les premiers secours
    - Le bouton d’urgence
    - First aid
    - The emergency button
  fr: En cas d’urgence, appelez d’abord les secours. Le bouton « Premiers secours », sur cet écran, montre les gestes à faire, même sans réseau.
  en: In an emergency, call for help first. The “First aid” button on this screen shows what to do, even with no signal.

app_health_source:
  questions:
    - Tes conseils santé
    - Tu es médecin ?
    - Your health advice
    - Are you a doctor?
  fr: Je ne suis pas médecin. Mes conseils de santé sont généraux, rédigés par un modèle d’IA, et aucun soignant ne les a relus. Pour votre situation, consultez un professionnel.
  en: I’m not a doctor. My health advice is general, written by a language model, and no clinician has reviewed it. For your own situation, consult a professional.
