title: {fr: Abenkwan et kokonte, en: Abenkwan with kokonte}
aliases: [palm nut soup, konkonte, face the wall]
summary:
  fr: Soupe de noix de palme parfumée au prekese, avec une pâte brune de manioc séché.
  en: Palm nut soup scented with prekese, with a brown dumpling of dried cassava.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 2
freezes: true
starch: {side: gh-kokonte, dish: {fr: Abenkwan, en: Abenkwan}, alternatives: [gh-fufu, gh-banku, gh-omo-tuo, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball brown, sauce: smooth orange red, toppings: [smoked_fish, crab, okra]}
ingredients:
  - 400 g palm_nut_pulp
  - 250 g smoked_fish | sans arêtes | boned
  - 2 crab optional | nettoyés | cleaned
  - 0.5 aidan_fruit | prekese | prekese
  - 2 tomato
  - 1 onion
  - 15 g ginger
  - 1 scotch_bonnet optional
  - 4 okra
  - 320 g cassava_flour for_starch
  - 1.1 l water | pour la soupe | for the soup
  - 900 ml water for_starch | pour le kokonte | for the kokonte
  - salt
steps:
  - fr: Portez à ébullition la pulpe de noix de palme et l’eau. Ajoutez tomates, oignon, gingembre et piment mixés et cuisez 25 min.
    en: Bring the palm nut pulp and the water to the boil. Add the blended tomatoes, onion, ginger and Scotch bonnet and cook for 25 min.
  - fr: Passez le prekese sur une flamme et mettez-le dans la soupe avec les crabes, le poisson fumé, les gombos et du sel. Laissez mijoter 35 min, puis retirez la gousse.
    en: Toast the prekese over a flame and put it in the soup with the crabs, smoked fish, okra and salt. Simmer for 35 min, then remove the pod.
  - fr: Pendant ce temps, jetez la farine de manioc dans son eau bouillante et pétrissez-la 20 min à feu doux, jusqu’à ce qu’elle soit foncée et luisante.
    en: Meanwhile, tip the cassava flour into its water, boiling, and knead it on low for 20 min, until dark and glossy.
    for_starch: true
  - fr: Moulez le kokonte dans les bols et versez la soupe dessus.
    en: Mould the kokonte into bowls and pour on the soup.
    for_starch: true
