title: {fr: Sauce gnangnan, en: Gnangnan sauce}
aliases: [gnangnan, foutou igname sauce gnangnan]
summary:
  fr: Sauce franchement amère aux petites baies d’aubergine sauvage, mangée avec du foutou d’igname dans le Centre.
  en: A decidedly bitter sauce of tiny wild aubergines, eaten with pounded yam in the centre of the country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-foutou-igname-nature, dish: {fr: Sauce gnangnan, en: Gnangnan sauce}, alternatives: [ci-foutou-banane-nature, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball white, sauce: smooth khaki red, toppings: [smoked_fish, peas, chilli]}
ingredients:
  - 200 g turkey_berry | équeutées | stalks removed
  - 3 african_aubergine
  - 250 g smoked_catfish | sans arêtes | bones removed
  - 2 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 2 tbsp palm_oil
  - 1 l water
  - 1.2 kg yam for_starch
  - salt
steps:
  - fr: Faites bouillir les baies de gnangnan 15 min et jetez leur eau pour adoucir l’amertume.
    en: Boil the turkey berries for 15 min and discard their water to soften the bitterness.
  - fr: Pendant ce temps, cuisez les aubergines, les tomates, l’oignon et le piment 15 min dans l’eau mesurée.
    en: Meanwhile, cook the aubergines, tomatoes, onion and Scotch bonnet in the measured water for 15 min.
  - fr: Écrasez baies et légumes, remettez-les dans le bouillon avec le silure fumé rincé et l’huile de palme. Salez et laissez mijoter 30 min.
    en: Crush the berries and vegetables and return them to the broth with the rinsed smoked catfish and palm oil. Season and simmer for 30 min.
  - fr: Pendant ce temps, pelez l’igname et cuisez-la en tronçons 25 min à l’eau, sans sel.
    en: Meanwhile, peel the yam and boil it in chunks for 25 min, unsalted.
    for_starch: true
  - fr: Pilez-la chaude 10 min, en l’humectant, jusqu’à ce qu’elle s’étire. Formez des boules à tremper dans la sauce.
    en: Pound it while hot for 10 min, moistening as you go, until it stretches. Shape into balls for dipping in the sauce.
    for_starch: true
