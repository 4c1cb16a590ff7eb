title: {fr: Ocrosup, en: Ocrosup}
aliases: [sopa de ocro, ocrosoup]
summary:
  fr: Soupe très filante de gombo, ici aux crevettes, servie à midi avec de la banane bouillie.
  en: A very slippery okra soup, made here with prawns, served at midday with boiled banana.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
freezes: true
starch: {side: gq-bananes-vertes-bouillies, dish: {fr: Ocrosup, en: Ocrosup}, alternatives: [ci-riz-blanc, cd-fufu-de-manioc]}
art: {vessel: bowl, plating: pool, sauce: okra green, toppings: [prawn, okra, plantain cream]}
ingredients:
  - 400 g okra
  - 400 g prawns
  - 120 g spinach
  - 1 onion
  - 2 tbsp ground_crayfish
  - 2 tbsp palm_oil
  - 700 ml water
  - 8 green_banana for_starch
  - salt
steps:
  - fr: Portez l’eau mesurée à ébullition avec l’oignon haché, la poudre de crevettes, l’huile de palme et du sel. Ajoutez les gombos coupés très fin et cuisez 10 min.
    en: Bring the measured water to the boil with the chopped onion, ground crayfish, palm oil and salt. Add the very finely cut okra and cook for 10 min.
  - fr: Pendant ce temps, fendez la peau des bananes vertes et faites-les bouillir 20 min.
    en: Meanwhile, slit the skins of the green bananas and boil them for 20 min.
    for_starch: true
  - fr: Jetez-y les crevettes décortiquées et les épinards ciselés, et laissez cuire 4 min.
    en: Drop in the peeled prawns and shredded spinach, and cook for 4 min.
  - fr: Pelez les bananes et servez-les dans la soupe.
    en: Peel the bananas and serve them in the soup.
    for_starch: true
