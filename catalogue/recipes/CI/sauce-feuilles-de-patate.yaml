title: {fr: Sauce feuilles de patate, en: Sweet potato leaf sauce}
aliases: [sauce feuille, riz sauce feuille]
summary:
  fr: Feuilles ciselées revenues à l’huile rouge avec du maquereau fumé, un riz-sauce de semaine vite prêt.
  en: Shredded leaves tossed in red oil with smoked mackerel, a weekday rice and sauce that is soon ready.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce feuilles de patate, en: Sweet potato leaf sauce}, alternatives: [ci-kabato-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy dark_green orange, toppings: [smoked_fish, chilli]}
ingredients:
  - 500 g sweet_potato_leaves | ciselées | shredded
  - 180 g smoked_fish | maquereau, effeuillé, sans arêtes | mackerel, flaked, bones removed
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 1 scotch_bonnet optional
  - 1 tbsp soumbala
  - 3 tbsp palm_oil
  - 320 g rice for_starch
  - salt
steps:
  - fr: Faites fondre l’oignon, les tomates et le soumbala 5 min dans l’huile de palme.
    en: Soften the onion, tomatoes and locust beans in the palm oil for 5 min.
  - fr: Pendant ce temps, cuisez le riz 20 min à feu doux et à couvert, dans une fois et demie son volume d’eau salée, pour le servir sous les feuilles.
    en: Meanwhile, cook the rice for 20 min on low under a lid, in one and a half times its volume of salted water, to serve beneath the leaves.
    for_starch: true
  - fr: Ajoutez les feuilles de patate par poignées, puis le poisson fumé et le piment entier.
    en: Add the sweet potato leaves by the handful, then the smoked fish and whole Scotch bonnet.
  - fr: Salez et cuisez 10 min à découvert, jusqu’à ce que les feuilles luisent.
    en: Season and cook uncovered for 10 min, until the leaves glisten.
