title: {fr: Saucisses et nshima, en: Sausage and nshima}
aliases: [Hungarian sausage, soseji]
summary:
  fr: Saucisses fumées dites hongroises, entaillées et grillées, avec leur sauce tomate, un dîner de ville vite prêt.
  en: Smoked “Hungarian” sausages, slashed and browned, with their tomato gravy, a quick town dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 3
freezes: true
goes_with: [zm-kalembula]
starch: {side: zm-nshima, dish: {fr: Saucisses en sauce, en: Sausage in gravy}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: onion red, toppings: [sausage]}
ingredients:
  - 6 pork_sausage | fumées | smoked
  - 1 tbsp vegetable_oil
  - 1 onion | en anneaux | in rings
  - 4 tomato | hachées | chopped
  - 100 ml water
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Entaillez les saucisses en biais et dorez-les 10 min dans l’huile, jusqu’à ce que les entailles s’ouvrent. Retirez-les.
    en: Slash the sausages on the slant and brown them in the oil for 10 min, until the cuts gape. Take them out.
  - fr: Dans leur gras, cuisez l’oignon et les tomates 8 min, puis ajoutez l’eau et très peu de sel.
    en: Cook the onion and tomatoes in their fat for 8 min, then add the water and very little salt.
  - fr: Pendant ce temps, faites bouillir 10 min l’eau mêlée d’un tiers de la farine de maïs et battez-y le reste, jusqu’à ce que le nshima se moule.
    en: Meanwhile, boil the water mixed with a third of the maize flour for 10 min and beat in the rest, until the nshima will mould.
    for_starch: true
  - fr: Remettez les saucisses 4 min dans la sauce, pour qu’elles soient cuites à cœur.
    en: Return the sausages to the gravy and simmer for 4 min, so that they are cooked right through.
