title: {fr: Sauce arachide au poulet fumé, en: Peanut sauce with smoked chicken}
aliases: [riz sauce arachide]
summary:
  fr: Une sauce arachide fluide, sans friture, dont les légumes sont pochés puis écrasés, pour le riz de midi.
  en: A pourable peanut sauce with nothing fried, its vegetables poached then crushed, for the midday rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce arachide au poulet fumé, en: Peanut sauce with smoked chicken}, alternatives: [ci-foutou-banane-nature, ci-foutou-igname-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth tan orange, toppings: [drumstick brown, chilli]}
ingredients:
  - 700 g smoked_chicken | en morceaux | in pieces
  - 140 g peanut_paste
  - 2 tomato
  - 1 onion
  - 1 tbsp tomato_paste
  - 1 scotch_bonnet optional
  - 1 tbsp ground_crayfish
  - 1.2 l water
  - 320 g rice for_starch
  - salt
steps:
  - fr: Rincez le poulet fumé et faites-le bouillir 15 min dans l’eau avec les tomates et l’oignon entiers.
    en: Rinse the smoked chicken and boil it in the water for 15 min with the whole tomatoes and onion.
  - fr: Repêchez les légumes et mixez-les avec la pâte d’arachide, le concentré de tomate et un peu de bouillon.
    en: Lift out the vegetables and blend them with the peanut paste, tomato purée and a little broth.
  - fr: Reversez dans la marmite avec la poudre de crevettes et le piment entier. Laissez mijoter 40 min à feu doux en raclant le fond, jusqu’à ce que le gras perle. Salez.
    en: Return to the pot with the ground crayfish and whole Scotch bonnet. Simmer on low for 40 min, scraping the base, until fat beads on top. Season.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans une fois et demie son volume d’eau salée, à feu doux ; servez-le largement nappé de sauce.
    en: Meanwhile, cook the rice, covered, in one and a half times its volume of salted water for 18 min on low; serve with plenty of sauce.
    for_starch: true
