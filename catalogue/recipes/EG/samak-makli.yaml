title: {fr: Samak maqli, en: Samak makli}
aliases: [poisson frit égyptien, سمك مقلي]
summary:
  fr: Filets au cumin et à l’ail, frits et servis en sandwich avec une sauce au tahini sur la corniche.
  en: Cumin and garlic fillets, fried and sandwiched with tahini sauce on the seafront.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 0
goes_with: [eg-salata-baladi, eg-baba-ghanoug]
art: {vessel: plate, plating: pile, sauce: creamy beige, toppings: [fish_steak gold, lime]}
ingredients:
  - 600 g white_fish_fillet
  - 5 clove garlic | râpées | grated
  - 1 tbsp cumin
  - 3 lime
  - 80 g wheat_flour
  - 3 tbsp tahini
  - 400 ml vegetable_oil for_frying
  - 4 pita | ou pain baladi | or baladi bread
  - 1 tsp salt
steps:
  - fr: Mélangez l’ail, le cumin, le sel et le jus des citrons verts. Battez-en un quart avec le tahini et un peu d’eau.
    en: Mix the garlic, cumin, salt and lime juice. Beat a quarter of it with the tahini and a little water.
  - fr: Faites mariner le poisson 12 min dans le reste.
    en: Marinate the fish in the rest for 12 min.
  - fr: Enrobez-le de farine en appuyant et faites-le frire 3 min par face et par fournée dans l’huile à 180 °C. Égouttez bien.
    en: Press it into the flour and fry in the oil at 180 °C for 3 min a side per batch. Drain well.
  - fr: Glissez-le, bien croquant, dans le pain pita avec la sauce.
    en: Slip it, good and crunchy, into the pitta with the sauce.
