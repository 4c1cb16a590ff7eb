title: {fr: Bocadillo de Tanger, en: Tangier bocadillo}
aliases: [bocadillos, bokadyos, بوكاديوس]
summary:
  fr: Baguette débordant de thon, d’œuf, de pomme de terre et d’olives, le repas sur le pouce du Nord.
  en: A baguette overflowing with tuna, egg, potato and olives, the north’s meal on the go.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: regional
keeps: 0
goes_with: [ma-frites]
art: {vessel: board, plating: pile, toppings: [sandwich, egg, olive, tomato]}
ingredients:
  - 1.5 baguette
  - 2 tin tinned_tuna
  - 2 egg
  - 2 potato | en petits dés | finely diced
  - 2 tomato | en dés | diced
  - 1 carrot | râpée | grated
  - 0.5 red_onion | haché | chopped
  - 60 g green_olives optional | dénoyautées | pitted
  - 2 tbsp mayonnaise
  - salt
steps:
  - fr: Faites bouillir les œufs et les pommes de terre 10 min. Passez-les sous l’eau froide, écalez et tranchez les œufs.
    en: Boil the eggs and potatoes for 10 min. Run them under cold water, then shell and slice the eggs.
  - fr: Fendez les baguettes, retirez un peu de mie et tartinez de mayonnaise.
    en: Split the baguettes, pull out a little crumb and spread with the mayonnaise.
  - fr: Émiettez-y le thon, puis empilez pommes de terre, tomates, carotte, oignon, olives et œufs. Salez.
    en: Flake in the tuna, then stack up the potatoes, tomatoes, carrot, onion, olives and eggs. Season.
  - fr: Tassez avec le dos d’un couteau, roulez serré dans du papier et coupez en portions.
    en: Push it all in with the back of a knife, roll tightly in paper and cut into portions.
