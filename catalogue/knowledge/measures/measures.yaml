rice_water:
  questions:
    - Combien d’eau pour le riz ?
    - How much water for a cup of rice?
    - Rice ratio
  fr: "Pour 1 verre de riz blanc, comptez 1,5 à 2 verres d’eau : 1,5 pour le basmati ou le parfumé, 2 pour le riz étuvé. La sauce compte comme liquide."
  en: "For 1 cup of white rice, allow 1.5 to 2 cups of water: 1.5 for basmati or jasmine, 2 for parboiled. Any sauce counts as liquid."

rice_portion:
  questions:
    - Combien de riz par personne ?
    - How many cups of rice per person?
    - Combien de kilos de riz pour mes invités ?
    - How many plates from cups of rice?
    - Un kilo de riz nourrit combien ?
    - How much rice for a wedding?
    - How much rice for a party?
    - Combien de riz pour un mariage ?
  fr: Comptez 75 à 100 g de riz cru par adulte, soit un demi-verre. Il faut donc 1 kg pour 10 personnes, et 5 kg pour 50.
  en: Allow 75 to 100 g of raw rice per adult, about half a cup. That is 1 kg for 10 people, and 5 kg for 50.

meat_portion:
  questions:
    - Combien de viande par personne ?
    - How much chicken per person?
    - How much meat for a party?
    - Combien de viande pour un mariage ?
  fr: Comptez 150 g sans os ou 250 g avec os par adulte. Un poulet de 1,5 kg nourrit 4 à 6 personnes.
  en: Allow 150 g boneless or 250 g on the bone per adult. A 1.5 kg chicken feeds 4 to 6 people.

fish_portion:
  questions:
    - Combien de poisson par personne ?
    - How many prawns per person?
  fr: Comptez par adulte 150 g de filet ou de crevettes, ou 300 g de poisson entier.
  en: Per adult, allow 150 g of fillet or prawns, or 300 g of whole fish.

starch_portion:
  questions:
    - Combien de pâtes par personne ?
    - How much couscous per person?
    - Combien de fonio par personne ?
    - Combien de semoule par personne ?
    - Combien d’attiéké par personne ?
  fr: Comptez 80 à 100 g de produit sec par adulte, ou 200 g d’attiéké frais. Un jeune enfant en mange la moitié.
  en: Allow 80 to 100 g dry per adult, or 200 g of fresh attiéké. A young child eats half that.

beans_portion:
  questions:
    - Combien de haricots par personne ?
    - How many lentils per person?
    - Haricots secs ou en boîte
    - Dried beans to tinned
  fr: "Comptez 70 g de légumes secs par adulte. Ils font plus que doubler à la cuisson : une boîte de 400 g équivaut à 100 g secs environ."
  en: "Allow 70 g of dried pulses per adult. They more than double when cooked: a 400 g tin equals about 100 g dried."

tuber_portion:
  questions:
    - Combien d’igname par personne ?
    - How many plantains per person?
    - Combien de pommes de terre par personne ?
    - Combien de manioc par personne ?
    - How many sweet potatoes per person?
  fr: Comptez environ 300 g de tubercule non épluché par adulte, ou 1 gros plantain.
  en: Allow about 300 g of unpeeled tuber per adult, or 1 large plantain.

drink_portion:
  questions:
    - Combien de jus par personne ?
    - How many litres for my guests?
    - How many drinks for a party?
    - Combien de boissons prévoir ?
  fr: Comptez 500 ml de boisson par invité, plus de l’eau, soit 10 litres pour 20 personnes.
  en: Allow 500 ml of drink per guest, plus water, which is 10 litres for 20 people.

tablespoon:
  questions:
    - Une cuillère à soupe, c’est combien ?
    - Tablespoon in ml
    - Cuillère à soupe en grammes
    - How many teaspoons in a tablespoon?
    - Combien de grammes dans une cuillère à soupe de sucre ?
    - How many tablespoons in a cup?
    - What does tbsp mean?
  fr: Une cuillère à soupe rase fait 15 ml, soit 3 cuillères à café, et il en faut 16 pour une tasse. Elle pèse environ 14 g d’huile, 12 g de sucre, 8 g de farine ou 18 g de sel.
  en: A level tablespoon is 15 ml, or 3 teaspoons, and 16 make a cup. It holds about 14 g of oil, 12 g of sugar, 8 g of flour or 18 g of salt.

teaspoon:
  questions:
    - Une cuillère à café, c’est combien ?
    - Teaspoon in ml
    - Cuillère à café en grammes
    - Que veut dire càc ?
  fr: "Une cuillère à café rase fait 5 ml : environ 6 g de sel, 4 g de sucre ou 2 à 3 g d’épices moulues."
  en: "A level teaspoon is 5 ml: about 6 g of salt, 4 g of sugar or 2 to 3 g of ground spice."

cup_volume:
  questions:
    - Un verre, c’est combien de ml ?
    - Cup in ml
    - How much is a cup?
    - Combien de gobelets dans un litre ?
    - How much is a teacup?
  fr: Une tasse de recette, ou cup, fait 240 à 250 ml. Un verre de table fait environ 200 ml et un petit verre à thé 80 ml.
  en: A recipe cup is 240 to 250 ml. A drinking glass is about 200 ml and a small tea glass 80 ml.

cup_weight:
  questions:
    - Une tasse en grammes
    - How many grams in a cup of flour?
    - Combien pèse un verre de riz ?
    - A cup of sugar in grams
    - How much is a cup in grams?
    - How many cups is 250 g of flour?
    - No scale, grams of flour in cups
  fr: Une tasse de 240 ml contient environ 125 g de farine, 200 g de sucre, 190 g de riz, 170 g de semoule ou 220 g d’huile.
  en: A 240 ml cup holds about 125 g of flour, 200 g of sugar, 190 g of rice, 170 g of semolina or 220 g of oil.

no_scales:
  questions:
    - Measure without scales
    - Peser sans balance
    - Mesurer sans balance
    - In mugs, I have no scale
  fr: Un verre de 200 ml contient environ 105 g de farine, 165 g de sucre ou 160 g de riz. Une cuillère à soupe fait 15 ml. Gardez le même verre pour toute la recette.
  en: A 200 ml glass holds about 105 g of flour, 165 g of sugar or 160 g of rice. A tablespoon is 15 ml. Use the same glass or cup for the whole recipe.

litres:
  questions:
    - Combien de ml dans un litre ?
    - Grams to ml
    - Convertir des cl
    - Des dl en ml
    - Décilitres dans un litre
    - Combien de ml dans des cl ?
    - 25 cl, ça donne quoi en ml ?
  fr: 1 litre fait 100 cl ou 1000 ml. Un litre d’eau pèse 1 kg ; un litre d’huile, environ 920 g.
  en: 1 litre is 100 cl or 1000 ml. A litre of water weighs 1 kg; a litre of oil, about 920 g.

ounces:
  questions:
    - Ounces in grams
    - Une livre en grammes
    - A pound in grams
    - How many grams in a kilo?
    - Oz to grams
    - Kg in lbs
    - Grams in lbs
    - Kilos in pounds
    - Convertir des oz
  fr: Une once fait 28 g, une livre anglaise 454 g et un kilo 1000 g.
  en: An ounce is 28 g, a pound is 454 g and a kilo is 1000 g.

pinch:
  questions:
    - Une pincée, c’est combien ?
    - How much is a pinch?
    - Une poignée, c’est combien ?
    - How much is a handful?
    - A pinch in teaspoons
  fr: "Une pincée tient entre le pouce et l’index : moins de 1 g. Une poignée fait environ 30 à 40 g de grains."
  en: "A pinch is what thumb and forefinger hold: under 1 g. A handful is about 30 to 40 g of grains."

market_measures:
  questions:
    - What is a derica?
    - How much is a mudu?
    - What is an olonka?
    - How many cups in a derica?
    - What is a mudu?
    - A derica of rice in kg
    - A derica in cups
    - A mudu in kg
  fr: Ce sont des mesures de marché, qui varient selon le vendeur. Pour le riz, un derica fait environ 800 g, un mudu 1,5 kg et un olonka 2,5 à 3 kg.
  en: These are market measures, and they vary by seller. For rice, a derica is about 800 g, a mudu 1.5 kg and an olonka 2.5 to 3 kg.

salt_amount:
  questions:
    - Combien de sel mettre ?
    - How much salt in a stew?
  fr: Partez de 1 cuillère à café rase par litre de sauce, moitié moins avec un condiment salé, puis goûtez à la fin.
  en: Start with 1 level teaspoon per litre of sauce, half that with a salty seasoning, then taste at the end.

yeast_amount:
  questions:
    - Combien de levure pour la farine ?
    - How many grams in a sachet of yeast?
    - Combien de levure chimique ?
    - How much yeast?
    - Un sachet de levure, ça pèse combien ?
  fr: Pour 500 g de farine, comptez 7 g de levure boulangère sèche, soit un sachet, ou 20 g de fraîche. Un sachet de levure chimique de 11 g lève 300 g de farine environ.
  en: For 500 g of flour, use 7 g of dried yeast, one sachet, or 20 g of fresh. An 11 g sachet of baking powder raises about 300 g of flour.

oven_scale:
  questions:
    - Thermostat en degrés
    - C’est combien thermostat 6 ?
    - Quel thermostat ?
    - Th 6 en degrés
    - Mon four a des chiffres
    - Mon four a des numéros
    - My oven dial has numbers
  fr: "Un cran de thermostat vaut environ 30 °C : 5 pour 150 °C, 6 pour 180 °C, 7 pour 210 °C et 8 pour 240 °C. Sur un four à gaz britannique, 180 °C, ou 350 °F, c’est le gas mark 4, et 200 °C, ou 400 °F, le gas mark 6."
  en: "One step of a French thermostat is about 30 °C: 5 for 150 °C, 6 for 180 °C, 7 for 210 °C and 8 for 240 °C. On a British gas oven, 180 °C, or 350 °F, is gas mark 4, and 200 °C, or 400 °F, is gas mark 6."

scale_recipe:
  questions:
    - Comment doubler une recette ?
    - How do I double a recipe?
    - Doubler les quantités
  fr: Multipliez les ingrédients principaux, mais augmentez moins le sel, le piment et l’eau, puis goûtez. Le temps de cuisson ne double pas. Chaque recette de Calebasse ajuste ses quantités aux portions.
  en: Multiply the main ingredients, but increase salt, chilli and water by less, then taste. The cooking time does not double. Every Calebasse recipe adjusts its amounts to the servings.

produce_weight:
  questions:
    - Combien pèse un oignon ?
    - Weight of a tomato
    - Combien pèse un œuf ?
  fr: En taille moyenne, un oignon ou une tomate pèse environ 120 g, un œuf 50 g sans coquille et une gousse d’ail 4 g.
  en: At medium size, an onion or a tomato weighs about 120 g, an egg 50 g without its shell and a garlic clove 4 g.

rice_yield:
  questions:
    - Combien de verres dans un kilo de riz ?
    - Raw rice to cooked weight
  fr: "Un kilo de riz fait un peu plus de 5 tasses. Il triple presque à la cuisson : 100 g crus donnent environ 280 g cuits."
  en: "A kilo of rice is a little over 5 cups. It nearly triples when cooked: 100 g raw gives about 280 g cooked."

cube_amount:
  questions:
    - Combien de cubes mettre ?
    - How many stock cubes per litre?
    - How many stock cubes?
    - Combien de cubes pour le riz ?
  fr: Un cube de 10 g assaisonne déjà 500 ml à 1 litre. Commencez par un seul et goûtez avant de saler.
  en: A 10 g cube already seasons 500 ml to 1 litre. Start with one and taste before adding salt.
