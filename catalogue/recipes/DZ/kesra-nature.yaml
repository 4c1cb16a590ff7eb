title: {fr: Galette de semoule, en: Semolina flatbread}
aliases: [kesra nature, aghroum, كسرة]
summary:
  fr: La kesra des repas, sans levain, cuite à la poêle pendant que la sauce mijote.
  en: Unleavened kesra for mealtimes, cooked in a pan while the sauce simmers.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
art: {vessel: basket, plating: beside, base: loaf gold, toppings: []}
ingredients:
  - 320 g fine_semolina
  - 2 tbsp olive_oil
  - 0.75 tsp salt
  - 160 ml water | tiède | warm
steps:
  - fr: Dans un grand plat, faites pénétrer l’huile et le sel dans la semoule du bout des doigts. Versez l’eau petit à petit et travaillez 4 min, jusqu’à obtenir une boule lisse et ferme.
    en: In a wide dish, work the oil and salt into the semolina with your fingertips. Trickle in the water and knead for 4 min, to a smooth, firm ball.
  - fr: Partagez en pâtons gros comme une orange et couvrez-les 10 min. Étalez-les en ronds de l’épaisseur d’un crayon et criblez-les de trous à la fourchette.
    en: Divide into orange-sized pieces and cover for 10 min. Flatten into pencil-thick rounds and riddle them with holes using a fork.
  - fr: Saisissez chaque galette 4 min par face dans une poêle épaisse non graissée, sur feu moyen, jusqu’à ce qu’elle se tache de brun. Cassez-la en parts encore chaude.
    en: Give each round 4 min a side in a heavy ungreased pan on a medium flame, until spotted brown. Snap it into portions while still hot.
