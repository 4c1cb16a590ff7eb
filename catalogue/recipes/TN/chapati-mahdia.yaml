title: {fr: Chapati de Mahdia, en: Mahdia chapati}
aliases: [chapati tunisien, شباتي المهدية]
summary:
  fr: Chausson de pain cuit à la plaque autour d’un œuf, de thon et de harissa, le repas de rue du Sahel.
  en: A bread turnover griddled around egg, tuna and harissa, the street meal of the Sahel coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: regional
keeps: 0
art: {vessel: board, plating: pile, toppings: [turnover tan, olive]}
ingredients:
  - 340 g wheat_flour
  - 1.5 tsp dried_yeast
  - 210 ml water | tiède | warm
  - 4 egg
  - 1 tin tinned_tuna
  - 4 processed_cheese
  - 1 tbsp harissa optional
  - 0.5 onion | haché | chopped
  - 0.5 bunch parsley | haché | chopped
  - 1 tsp salt
steps:
  - fr: Pétrissez 8 min la farine, la levure, l’eau et le sel. Partagez la pâte en un pâton par personne et laissez lever 45 min.
    en: Knead the flour, yeast, water and salt for 8 min. Divide into a piece per person and let rise for 45 min.
  - fr: Brouillez à peine les œufs 2 min avec l’oignon et le persil, puis ajoutez le thon.
    en: Barely scramble the eggs for 2 min with the onion and parsley, then add the tuna.
  - fr: Abaissez les pâtons en disques, étalez harissa et fromage fondu sur une moitié, ajoutez la garniture et soudez en demi-lune.
    en: Roll the dough into discs, spread the harissa and processed cheese on one half, add the filling and seal into half-moons.
  - fr: Cuisez 5 min par face dans une poêle sèche à feu moyen, jusqu’à ce que le pain soit gonflé et tigré.
    en: Cook for 5 min a side in a dry pan over medium heat, until the bread is puffed and mottled.
