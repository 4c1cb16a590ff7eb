title: {fr: Chwa, en: Chwa}
aliases: [choua, brochettes d’agneau algériennes, شواء]
summary:
  fr: Toutes petites brochettes d’agneau, salées et grillées nature, commandées par dizaines aux haltes routières.
  en: Very small lamb skewers, salted and grilled plain, ordered by the dozen at roadside stops.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
occasions: [eid_adha]
keeps: 0
goes_with: [ma-frites]
art: {vessel: enamel, plating: beside, base: loaf, toppings: [skewer, chilli green, tomato]}
ingredients:
  - 550 g boneless_lamb
  - 30 g lamb_fat
  - 4 green_chilli optional
  - 2 tomato
  - 2 tsp cumin
  - 2 tsp harissa optional
  - 300 g round_bread
  - salt
steps:
  - fr: Coupez l’agneau en dés de 1,5 cm et enfilez-les en glissant un éclat de graisse de mouton au milieu de chaque pique.
    en: Cut the lamb into 1.5 cm dice and thread them with a sliver of lamb fat in the middle of each skewer.
  - fr: Faites cloquer piments et demi-tomates 6 min sur un gril très chaud.
    en: Blister the chillies and halved tomatoes on a very hot grill for 6 min.
  - fr: Salez les brochettes et grillez-les 6 min en les retournant par poignées.
    en: Salt the skewers and grill for 6 min, turning them by the handful.
  - fr: Faites glisser la viande dans le pain et assaisonnez de cumin et de harissa.
    en: Pull the meat off into the bread and season with the cumin and harissa.
