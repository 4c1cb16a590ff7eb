title: {fr: Wagashi en sauce tomate, en: Wagashi in tomato sauce}
aliases: [wagassi, sauce au fromage peul]
summary:
  fr: Fromage peul doré, qui ne fond pas, mijoté à la tomate et servi sur du riz en semaine.
  en: Browned Fulani cheese, which never melts, simmered in tomato and served on rice on weekdays.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
starch: {side: ci-riz-blanc, dish: {fr: Wagashi en sauce tomate, en: Wagashi in tomato sauce}, alternatives: [bj-pate-de-mais, ng-pounded-yam]}
art: {vessel: plate, plating: beside, base: rice, sauce: smooth red, toppings: [cheese gold, onion]}
ingredients:
  - 400 g wagashi
  - 6 tomato
  - 1 onion
  - 2 clove garlic
  - 10 g ginger
  - 1 green_chilli optional
  - 2 tbsp vegetable_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Ébouillantez le wagashi 4 min pour ôter l’excès de teinture rouge, séchez-le et coupez-le en cubes. Dorez-les 5 min dans l’huile et retirez-les.
    en: Boil the wagashi for 4 min to take off the excess red dye, dry it and cut into cubes. Brown them in the oil for 5 min and remove.
  - fr: Versez dans la poêle les tomates, l’oignon, l’ail et le gingembre mixés et faites réduire 10 min à feu vif.
    en: Pour the blended tomatoes, onion, garlic and ginger into the pan and reduce over high heat for 10 min.
  - fr: Pendant ce temps, faites bouillir le riz 15 min à l’eau salée, égouttez-le et tenez-le couvert, pour le servir sous la sauce.
    en: Meanwhile, boil the rice in salted water for 15 min, drain it and keep it covered, to serve under the sauce.
    for_starch: true
  - fr: Salez la sauce, ajoutez le wagashi et le piment entier et laissez-les 5 min s’en imbiber.
    en: Season the sauce, add the wagashi and whole chilli and let them steep in it for 5 min.
