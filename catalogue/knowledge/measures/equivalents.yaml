cup_fractions:
  questions:
    - A third of a cup
    - Half of three quarters of a cup
    - A quarter cup
    - Half a cup in ml
    - Un tiers de tasse
    - Un quart de tasse
    - How much is a third of a cup?
  fr: Pour une tasse de 240 ml, le quart fait 60 ml, le tiers 80 ml, la moitié 120 ml et les trois quarts 180 ml. La moitié de trois quarts fait 90 ml, soit 6 cuillères à soupe.
  en: For a 240 ml cup, a quarter is 60 ml, a third 80 ml, a half 120 ml and three quarters 180 ml. Half of three quarters is 90 ml, or 6 tablespoons.

kilo_fractions:
  questions:
    - A quarter is how many grams?
    - Half a kilo in grams
    - Un demi-kilo en grammes
    - Un rtal en grammes
  fr: Un quart de kilo fait 250 g, un demi-kilo 500 g et trois quarts 750 g. Au Maghreb, le rtal du marché vaut en général 500 g, comme la livre française.
  en: A quarter of a kilo is 250 g, a half 500 g and three quarters 750 g. In the Maghreb, the market rtal is usually 500 g, like the French livre.

pints:
  questions:
    - How many ml in a pint?
    - A gallon in litres
    - Fluid ounces in ml
    - Oz in ml
    - Une pinte, c’est combien ?
  fr: Une pinte britannique fait 568 ml et une américaine 473 ml. Un gallon britannique fait 4,5 litres et un américain 3,8. Une once liquide fait près de 30 ml, donc 250 ml en font environ 8,5.
  en: A British pint is 568 ml and an American one 473 ml. A British gallon is 4.5 litres and an American one 3.8. A fluid ounce is close to 30 ml, so 250 ml is about 8.5.

inches:
  questions:
    - An inch in cm
    - A 9 inch tin in cm
    - 2 mm in inches
    - Un pouce en cm
  fr: Un pouce fait 2,5 cm, et 3 mm font environ un huitième de pouce. Un moule de 8 pouces mesure 20 cm, et un de 9 pouces 23 cm.
  en: An inch is 2.5 cm, and 3 mm is about an eighth of an inch. An 8 inch tin is 20 cm, and a 9 inch one 23 cm.

fahrenheit:
  questions:
    - Fahrenheit to Celsius
    - Fahrenheit
    - Mon four est en Fahrenheit
    - Des degrés en F
    - 350 F
    - Four américain
  fr: Comptez environ 325 °F pour 160 °C, 350 °F pour 180 °C, 375 °F pour 190 °C, 400 °F pour 200 °C et 425 °F pour 220 °C. Pour un autre chiffre, multipliez les °C par 1,8 et ajoutez 32.
  en: 160 °C is about 325 °F, 180 °C is 350 °F, 190 °C is 375 °F, 200 °C is 400 °F and 220 °C is 425 °F. For any other figure, multiply the °C by 1.8 and add 32.

gas_marks:
  questions:
    - Gas mark
    - Degrees in gas marks
    - My oven has gas marks
  fr: Réglez le gas mark sur 2 pour 150 °C, 3 pour 160 à 170 °C, 4 pour 180 °C, 5 pour 190 °C, 6 pour 200 °C et 7 pour 220 °C. En chaleur tournante, retirez 20 °C.
  en: Gas mark 2 is 150 °C, 3 is 160 to 170 °C, 4 is 180 °C, 5 is 190 °C, 6 is 200 °C and 7 is 220 °C. For a fan oven, take off 20 °C.

oven_words:
  questions:
    - What is a moderate oven?
    - Medium oven temperature
    - Four moyen, combien de degrés ?
    - Four doux, c’est combien ?
  fr: Un four doux est à 150 °C environ, un four moyen à 180 °C et un four chaud entre 200 et 220 °C. Sans indication, partez de 180 °C et surveillez.
  en: A low oven is about 150 °C, a moderate one 180 °C and a hot one 200 to 220 °C. If nothing is stated, start at 180 °C and keep watch.

lukewarm:
  questions:
    - How warm is lukewarm?
    - Lukewarm temperature
    - Tiède, c’est combien de degrés ?
    - Water temperature for yeast
    - What is lukewarm water?
  fr: "Tiède, c’est 35 à 40 °C : à peine chaud sur l’intérieur du poignet. Mélangez 1 part d’eau bouillante à 3 ou 4 parts d’eau froide. Au-delà de 50 °C, la levure commence à mourir."
  en: "Lukewarm is 35 to 40 °C: barely warm on the inside of your wrist. Mix 1 part boiling water with 3 or 4 parts cold. Above 50 °C, yeast starts to die."

sugar_cubes:
  questions:
    - Combien de morceaux de sucre ?
    - Grammes de sucre en morceaux
    - Un kilo de sucre, combien de morceaux ?
    - Weight of a sugar cube
  fr: Un morceau de sucre courant pèse 5 à 6 g, un peu plus qu’une cuillère à café. Comptez environ 18 morceaux pour 100 g, et 180 pour 1 kg.
  en: A standard sugar lump weighs 5 to 6 g, a little more than a teaspoon. Allow about 18 lumps for 100 g, and 180 for 1 kg.

milk_powder_ratio:
  questions:
    - Combien de lait en poudre pour un litre ?
    - Combien de cuillères de lait en poudre ?
    - How much milk powder for a cup?
    - How many spoons of powder make one cup?
  fr: Comptez environ 130 g de poudre pour 1 litre de lait, soit 4 cuillères à soupe rases pour 250 ml et 8 pour un demi-litre. Délayez dans de l’eau potable. Pour un lait infantile, suivez exactement la boîte et sa mesurette.
  en: Allow about 130 g of powder for 1 litre of milk, which is 4 level tablespoons for 250 ml and 8 for half a litre. Mix it with drinking water. For infant formula, follow the tin and its scoop exactly.

garlic_equivalents:
  questions:
    - Une gousse, combien en poudre ?
    - Combien d’ail en poudre pour une gousse ?
    - One clove is how much paste?
    - How much garlic powder for a clove?
    - How much is a garlic clove?
  fr: Une gousse d’ail vaut environ 1 cuillère à café de pâte d’ail, ou un quart de cuillère à café de poudre. Une tête compte à peu près 10 gousses.
  en: One garlic clove is about 1 teaspoon of garlic paste, or a quarter teaspoon of powder. A head has roughly 10 cloves.

ginger_equivalents:
  questions:
    - How much ground ginger for fresh?
    - Combien de gingembre en poudre ?
    - How much is a thumb of ginger?
    - Un morceau de gingembre en grammes
  fr: Un morceau de gingembre gros comme le pouce pèse 20 à 30 g. Pour 1 cuillère à soupe de frais râpé, une demi-cuillère à café de poudre suffit.
  en: A thumb-sized piece of ginger weighs 20 to 30 g. For 1 tablespoon of freshly grated ginger, half a teaspoon of ground is enough.

tomato_equivalents:
  questions:
    - Une cuillère de concentré égale combien de tomates ?
    - How many tomatoes for a spoon of tomato paste?
    - How many fresh tomatoes in a tin?
    - Combien de tomates fraîches pour une boîte ?
  fr: Une cuillère à soupe de concentré vaut à peu près 1 tomate moyenne. Une boîte de 400 g de tomates pelées remplace 4 à 5 tomates fraîches, tout comme une petite boîte de concentré de 70 g allongée d’eau.
  en: A tablespoon of tomato paste is roughly 1 medium tomato. A 400 g tin of tomatoes stands in for 4 to 5 fresh ones, as does a small 70 g tin of paste thinned with water.

yeast_equivalents:
  questions:
    - Un cube de levure fraîche égale combien de sèche ?
    - Levure sèche en levure fraîche, en grammes
    - How much dried yeast for fresh yeast?
  fr: Il faut environ 3 fois moins de levure sèche que de fraîche. Un sachet de 7 g, soit 2 bonnes cuillères à café, vaut 20 g de fraîche ; un cube de 42 g vaut 2 sachets.
  en: Fresh yeast weighs about 3 times as much as the dried it replaces. A 7 g sachet, a generous 2 teaspoons, equals 20 g of fresh; a 42 g cube equals 2 sachets.

cube_equivalents:
  questions:
    - One stock cube is how much powder?
    - A stock cube in teaspoons
    - Combien pèse un cube ?
  fr: Un gros cube pèse 10 g, soit environ 2 cuillères à café de bouillon en poudre. Un petit cube de 4 g en vaut à peine 1.
  en: A large cube weighs 10 g, about 2 teaspoons of stock powder. A small 4 g cube is just under 1.

knob_and_drizzle:
  questions:
    - Une noix de beurre, c’est combien ?
    - Un filet d’huile, c’est combien ?
    - How much is a knob of butter?
    - How much is a drizzle?
    - How much is a dash?
  fr: Une noix de beurre fait environ 15 g et une noisette 5 g. Un filet d’huile, c’est à peu près 1 cuillère à soupe, et un trait quelques gouttes.
  en: A knob of butter is about 15 g and a small dab 5 g. A drizzle of oil is roughly 1 tablespoon, and a dash is a few drops.

pieces_per_kilo:
  questions:
    - Combien d’oignons dans un kilo ?
    - How many tomatoes in a kilo?
    - How many potatoes in a kilo?
    - Combien de carottes dans un kilo ?
    - Combien de gombos pour ce poids ?
  fr: En taille moyenne, 1 kg fait environ 8 oignons ou tomates, 7 pommes de terre ou 10 carottes. Pour le gombo, comptez 7 pièces pour 100 g.
  en: At medium size, 1 kg is about 8 onions or tomatoes, 7 potatoes or 10 carrots. For okra, allow 7 pods to 100 g.

tuber_weight:
  questions:
    - Combien pèse une igname ?
    - Weight of a plantain
    - Combien pèse un manioc ?
    - Weight of a potato
    - Combien pèse une patate douce ?
  fr: En taille moyenne, une igname pèse environ 1,5 kg, un manioc 400 g et un plantain 275 g. Comptez 250 g pour une patate douce et 150 g pour une pomme de terre.
  en: At medium size, a yam weighs about 1.5 kg, a cassava root 400 g and a plantain 275 g. Allow 250 g for a sweet potato and 150 g for a potato.

bunch_weight:
  questions:
    - Une botte, ça pèse combien ?
    - Un bouquet en grammes
    - A bunch in grams
    - How much is a bunch?
  fr: Une botte de feuilles à cuire pèse souvent 250 à 400 g, et un bouquet d’herbes 30 à 100 g, selon le vendeur. Sans les grosses tiges, il en reste environ les deux tiers.
  en: A bunch of cooking greens often weighs 250 to 400 g, and a bunch of herbs 30 to 100 g, depending on the seller. Without the thick stalks, about two thirds is left.

citrus_yield:
  questions:
    - How much juice in a lemon?
    - Combien de jus dans un citron vert ?
    - How much juice in an orange?
  fr: Un citron donne environ 3 cuillères à soupe de jus, un citron vert 2 et une orange 5. Roulez le fruit sous la paume avant de le presser.
  en: A lemon gives about 3 tablespoons of juice, a lime 2 and an orange 5. Roll the fruit under your palm before squeezing it.

halve_recipe:
  questions:
    - Halve a recipe
    - Scale a recipe down
    - Diviser une recette par deux
    - Réduire les quantités de la recette
    - Half an egg
  fr: Divisez tous les ingrédients, prenez une marmite plus petite et surveillez le liquide, qui s’évapore plus vite. Le temps de cuisson d’une sauce change peu. Pour un demi-œuf, battez-en un et prenez-en la moitié.
  en: Divide all the ingredients, use a smaller pot and watch the liquid, which evaporates faster. A stew’s cooking time hardly changes. For half an egg, beat one and use half.
