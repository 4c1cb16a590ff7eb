title: {fr: Katogo à l’arachide, en: Groundnut katogo}
aliases: [katogo k’ebinyeebwa, matooke and g-nut katogo]
summary:
  fr: Bananes vertes entières cuites à même la sauce d’arachide, en une seule marmite, matin ou soir.
  en: Whole green bananas cooked right in the groundnut sauce, in one pot, morning or evening.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
goes_with: [ke-chai]
art: {vessel: bowl, plating: pool, sauce: creamy tan, toppings: [whole_plantain yellow, tomato]}
ingredients:
  - 12 green_banana
  - 2 tomato | en dés | diced
  - 1 onion | haché | chopped
  - 800 ml water
  - 120 g peanut_flour
  - salt
steps:
  - fr: Pelez les bananes vertes en les jetant à mesure dans une cuvette d’eau, pour qu’elles ne noircissent pas.
    en: Peel the green bananas, dropping them into a basin of water as you go so that they do not blacken.
  - fr: Rangez-les dans une marmite avec les tomates, l’oignon, du sel et les trois quarts de l’eau. Faites bouillir 15 min à couvert.
    en: Arrange them in a pot with the tomatoes, onion, salt and three quarters of the water. Boil with the lid on for 15 min.
  - fr: Délayez la poudre d’arachide dans l’eau restante et versez-la dessus.
    en: Mix the ground peanuts with the remaining water and pour this over.
  - fr: Laissez 22 min à feu doux, couvercle entrouvert, en décollant souvent le fond, jusqu’à ce que les bananes soient fondantes dans une sauce épaisse.
    en: Leave for 22 min on low heat with the lid ajar, often freeing the bottom, until the bananas are soft in a thick sauce.
