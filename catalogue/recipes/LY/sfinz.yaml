title: {fr: Sfinz aux herbes, en: Herb sfinz}
aliases: [sfenz, سفنز]
summary:
  fr: Beignets plats et moelleux à l’oignon vert et à l’aneth, frits à la maison le vendredi matin.
  en: Flat, soft fritters with spring onion and dill, fried at home on Friday morning.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 125
frequency: sometimes
occasions: [friday]
keeps: 0
art: {vessel: basket, plating: pile, toppings: [round_pancake gold], finish: herbs}
ingredients:
  - 400 g wheat_flour
  - 2 tsp dried_yeast
  - 310 ml water | tiède | warm
  - 4 spring_onion | hachés | chopped
  - 0.5 bunch dill | ciselé | snipped
  - 1 green_chilli optional | haché | chopped
  - 1 tsp salt
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Mélangez farine, levure, sel et eau, et étirez cette pâte collante 6 min dans le saladier.
    en: Mix the flour, yeast, salt and water, and stretch this sticky dough in the bowl for 6 min.
  - fr: Repliez-y les oignons nouveaux, l’aneth et le piment. Laissez monter 1 h 20.
    en: Fold in the spring onions, dill and chilli. Let it rise for 1 h 20.
  - fr: Avec des mains graissées, aplatissez des boules en disques plus minces au centre.
    en: With greased hands, flatten balls of it into discs that are thinner in the centre.
  - fr: Faites-les frire sans les serrer, 3 min par fournée, dans l’huile à 180 °C, en arrosant le dessus pour qu’il boursoufle avant de retourner. Égouttez bien.
    en: Fry without crowding in the oil at 180 °C for 3 min per batch, basting the top so that it blisters before you turn it. Drain well.
