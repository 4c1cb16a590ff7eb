title: {fr: Perche du Nil en sauce, en: Nile perch stew}
aliases: [empuuta, mputa]
summary:
  fr: Poisson du lac poché sans friture dans la tomate, comme au débarcadère de Ggaba.
  en: Lake fish poached in tomato with no frying, as at the Ggaba landing site.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: ug-posho, dish: {fr: Perche du Nil en sauce, en: Nile perch stew}, alternatives: [ug-matooke-nature, ug-kalo, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: clear orange, toppings: [fish_steak, pepper green]}
ingredients:
  - 4 tomato | râpées | grated
  - 1 onion | haché | chopped
  - 1 green_pepper | haché | chopped
  - 1 tsp curry_powder
  - 400 ml water
  - 800 ml water for_starch | pour le posho | for the posho
  - 800 g capitaine | en darnes | in steaks
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Faites bouillir 10 min les tomates, l’oignon, le poivron vert et le curry avec l’eau et du sel.
    en: Boil the tomatoes, onion, green pepper and curry powder for 10 min with the water and salt.
  - fr: Immergez le capitaine, couvrez et laissez frémir 13 min, jusqu’à ce qu’il s’effeuille.
    en: Submerge the Nile perch, cover and simmer for 13 min, until it comes away in flakes.
  - fr: Pendant ce temps, versez peu à peu la farine de maïs dans l’eau bouillante et travaillez-la 12 min à la spatule. Ce posho épongera la sauce.
    en: Meanwhile, gradually add the maize flour to the boiling water and work it with a paddle for 12 min. This posho will mop up the sauce.
    for_starch: true
