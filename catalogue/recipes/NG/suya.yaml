title: {fr: Suya, en: Suya}
aliases: [tsire, beef suya]
summary:
  fr: Fines brochettes de bœuf en croûte d’arachide et de piment, grillées à la nuit tombée par les vendeurs haoussas.
  en: Thin beef skewers crusted with peanut and chilli, grilled after dark by Hausa vendors.
type: starter
servings: 4
minutes: 85
frequency: sometimes
keeps: 2
art: {vessel: board, plating: pile, toppings: [skewer rust, onion purple, tomato, cabbage], finish: spice}
ingredients:
  - 500 g beef_steak
  - 6 tbsp suya_spice
  - 2 tbsp peanut_oil
  - 1 red_onion
  - 2 tomato
  - 150 g cabbage
  - salt
steps:
  - fr: Tranchez le bœuf en rubans très fins, en travers des fibres, et enfilez-les à plat sur des piques mouillées.
    en: Slice the beef steak across the grain into very thin ribbons and thread them flat on wet skewers.
  - fr: Réservez un quart des épices à suya. Enduisez la viande de la moitié de l’huile, salez, pressez-la dans le reste des épices et laissez-la 1 h au frais.
    en: Set a quarter of the suya spice aside. Brush the meat with half the oil, season, press it into the rest of the spice and chill for 1 h.
  - fr: Grillez 8 min sur des braises vives en retournant et en aspergeant du reste d’huile, jusqu’à ce que les bords croustillent.
    en: Grill over hot coals for 8 min, turning and sprinkling with the remaining oil, until the edges crisp.
  - fr: Émincez l’oignon rouge, les tomates et le chou. Posez les brochettes dessus et poudrez des épices réservées.
    en: Finely slice the red onion, tomatoes and cabbage. Lay the skewers on top and dust with the reserved spice.
