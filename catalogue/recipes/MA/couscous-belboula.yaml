title: {fr: Couscous belboula, en: Belboula barley couscous}
aliases: [couscous d’orge, seksou belboula, ibrine, كسكس بلبولة, كسكس الشعير]
summary:
  fr: Couscous d’orge des campagnes, à l’agneau, aux navets et aux fèves, pour les vendredis d’hiver.
  en: Country barley couscous with lamb, turnips and broad beans, for winter Fridays.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 140
frequency: sometimes
occasions: [friday]
keeps: 3
freezes: true
goes_with: [ma-lben]
art: {vessel: clay, plating: crown, base: couscous tan, toppings: [meat, roots, pumpkin, beans green]}
ingredients:
  - 550 g barley_couscous
  - 800 g lamb
  - 2 onion | émincés | sliced
  - 4 turnip | en quartiers | quartered
  - 3 carrot | fendues | split
  - 300 g fresh_broad_beans
  - 500 g pumpkin | en morceaux | in pieces
  - 2 tsp ground_ginger
  - 1 tsp turmeric
  - 1 tsp black_pepper
  - 4 tbsp olive_oil
  - 2.2 l water
  - salt
steps:
  - fr: Faites rissoler l’agneau et les oignons 10 min dans la moitié de l’huile. Ajoutez gingembre, curcuma, poivre, sel et eau, et laissez bouillonner 30 min.
    en: Brown the lamb and onions for 10 min in half the oil. Add the ginger, turmeric, pepper, salt and water, and let it bubble for 30 min.
  - fr: Pendant ce temps, rincez le couscous d’orge, égouttez-le et laissez-le gonfler 15 min avant de l’émietter.
    en: Meanwhile, rinse the barley couscous, drain and let it swell for 15 min before crumbling it.
  - fr: "Mettez navets et carottes dans le bouillon et cuisez l’orge au-dessus 45 min, en la sortant à mi-cuisson pour l’arroser d’eau : elle boit beaucoup."
    en: Put the turnips and carrots in the broth and steam the barley above for 45 min, taking it off halfway to sprinkle with water; it absorbs a lot.
  - fr: Ajoutez les fèves et le potiron, mouillez encore la graine et remettez-la 20 min, jusqu’à ce qu’elle soit moelleuse.
    en: Add the broad beans and pumpkin, wet the grains again and steam for 20 min more, until soft.
  - fr: Roulez-la dans le reste d’huile, creusez un puits pour la viande et les légumes et arrosez largement de bouillon.
    en: Roll the grains in the remaining oil, hollow out a well for the meat and vegetables and soak with broth.
