title: {fr: Kossam, en: Kossam}
aliases: [kosam]
summary:
  fr: Yaourt à boire sucré, hérité des laitières peules et vendu bien froid dans toutes les villes.
  en: Sweet drinking yoghurt, handed down from Fulani milk sellers and sold cold in every town.
type: drink
servings: 6
minutes: 70
frequency: regional
occasions: [iftar, suhoor]
keeps: 3
advance:
  hours: 8
  fr: Mêlez le yaourt au lait tiède (43 °C), tout juste ouvert, et laissez fermenter au chaud dans un récipient propre et fermé.
  en: Stir the yoghurt into the freshly opened, lukewarm milk (43 °C) and leave to ferment somewhere warm in a clean, closed container.
art: {vessel: glass, plating: pool, sauce: creamy white}
ingredients:
  - 1.2 l milk | entier, UHT, tiède | whole, UHT, lukewarm
  - 120 g yoghurt
  - 70 g sugar
  - 1 sachet vanilla_sugar
steps:
  - fr: Vérifiez que le lait a pris en masse et sent bon l’acidulé.
    en: Check that the milk has set and smells cleanly sour.
  - fr: Fouettez-le 3 min avec le sucre et le sucre vanillé pour le rendre liquide.
    en: Whisk it for 3 min with the sugar and vanilla sugar to make it pourable.
  - fr: Réfrigérez au moins 1 h et secouez avant de boire.
    en: Refrigerate for at least 1 h and shake before drinking.
