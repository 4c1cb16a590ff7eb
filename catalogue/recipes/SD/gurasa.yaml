title: {fr: Gourassa, en: Gurasa}
aliases: [gorrasa, قراصة]
summary:
  fr: L’épaisse crêpe de blé du nord du Soudan, ici à la levure chimique, sur laquelle on verse les sauces.
  en: The thick wheat pancake of northern Sudan, raised here with baking powder, over which stews are poured.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
freezes: true
art: {vessel: enamel, plating: pile, toppings: [round_pancake cream]}
ingredients:
  - 350 g wheat_flour
  - 2 tsp baking_powder
  - 0.5 tsp salt
  - 500 ml water
  - 2 tsp vegetable_oil
steps:
  - fr: Battez la farine, la levure chimique, le sel et l’eau en une pâte lisse qui tombe lentement de la louche.
    en: Beat the flour, baking powder, salt and water to a smooth batter that falls slowly from the ladle.
  - fr: Frottez d’huile une poêle antiadhésive posée sur feu moyen. Versez-y une grosse louche de pâte et poussez-la vers les bords avec une cuillère mouillée.
    en: Rub a non-stick pan with the oil and set it over medium heat. Add a big ladle of batter and push it to the edges with a wet spoon.
  - fr: Cuisez chaque gourassa 2 min par face, jusqu’à ce qu’elle soit blonde et spongieuse, et gardez-les sous un linge.
    en: Cook each gurasa for 2 min a side, until pale gold and spongy, and keep them under a cloth.
