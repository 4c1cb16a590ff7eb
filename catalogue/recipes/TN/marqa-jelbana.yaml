title: {fr: Marqa jelbana, en: Tunisian pea stew}
aliases: [market jelbana, jilbana, مرقة جلبانة]
summary:
  fr: Ragoût rouge d’agneau et de petits pois, le déjeuner ordinaire du printemps.
  en: A red stew of lamb and peas, the ordinary lunch of spring.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
goes_with: [tn-slata-tounsia]
starch: {side: dz-baguette, dish: {fr: Marqa jelbana, en: Tunisian pea stew}, alternatives: [ma-pain-rond]}
art: {vessel: enamel, plating: pool, sauce: smooth red orange, toppings: [peas, meat, potato]}
ingredients:
  - 600 g lamb
  - 450 g peas
  - 2 potato | en quartiers | quartered
  - 1 onion | haché | chopped
  - 3 tbsp tomato_paste
  - 2 tsp tabil
  - 1 tsp harissa optional
  - 0.5 tsp turmeric
  - 2 tbsp olive_oil
  - 800 ml water
  - 1 baguette for_starch
  - salt
steps:
  - fr: Assaisonnez l’agneau de tabil, de curcuma et de sel et faites-le revenir 8 min dans l’huile avec l’oignon.
    en: Season the lamb with the tabil, turmeric and salt and fry it in the oil with the onion for 8 min.
  - fr: Enrobez-le du concentré de tomate et de la harissa, ajoutez l’eau et laissez mijoter 45 min.
    en: Coat it with the tomato purée and harissa, add the water and simmer for 45 min.
  - fr: Ajoutez petits pois et pommes de terre et cuisez 25 min à demi couvert, jusqu’à ce qu’un liseré d’huile borde la sauce.
    en: Add the peas and potatoes and cook, half covered, for 25 min, until a rim of oil edges the sauce.
  - fr: Servez avec la baguette en tronçons.
    en: Serve with the baguette in chunks.
    for_starch: true
