title: {fr: Rougay sosis, en: Rougay sosis}
aliases: [rougail saucisse seychellois]
summary:
  fr: Saucisses créoles blanchies, rissolées et mijotées avec beaucoup d’oignon et de tomate, un classique des familles.
  en: Creole sausages blanched, browned and simmered with plenty of onion and tomato, a family standby.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
goes_with: [sc-satini-papay]
same_as: mu-rougaille-saucisse
starch: {side: tz-wali-mweupe, dish: {fr: Rougay sosis, en: Rougay sosis}, alternatives: [sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion red, toppings: [sausage]}
ingredients:
  - 6 pork_sausage
  - 3 onion | émincés | sliced
  - 4 tomato | concassées | chopped
  - 4 clove garlic | pilé | pounded
  - 10 g ginger | pilé | pounded
  - 3 sprig thyme
  - 1 bird_chilli optional
  - 1 tbsp vegetable_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Piquez les saucisses et ébouillantez-les 8 min pour les dessaler. Coupez-les en biais.
    en: Prick the sausages and boil them for 8 min to draw out some salt. Cut them on the slant.
  - fr: Faites-les rissoler 5 min dans l’huile, puis laissez les oignons fondre 6 min dans leur gras.
    en: Brown them in the oil for 5 min, then let the onions soften in their fat for 6 min.
  - fr: Ajoutez l’ail, le gingembre, le thym, le piment et les tomates. Couvrez et laissez 18 min à petit feu, jusqu’à ce que la sauce colle aux morceaux. Goûtez avant de saler.
    en: Add the garlic, ginger, thyme, chilli and tomatoes. Cover and leave for 18 min on a low flame, until the sauce clings to the pieces. Taste before adding salt.
  - fr: Pendant ce temps, faites bouillir le riz 13 min à l’eau salée, égouttez-le et servez-le sous le rougay.
    en: Meanwhile, boil the rice in salted water for 13 min, drain and serve it under the rougay.
    for_starch: true
