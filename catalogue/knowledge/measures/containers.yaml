yoghurt_pot_measure:
  questions:
    - Un pot de yaourt en ml
    - Un pot de yaourt en grammes
    - Grammes de farine en pots de yaourt
    - Grammes de sucre en pots
    - Un pot, combien de grammes de farine ?
    - Measure with a yoghurt pot
    - Sans balance, grammes de farine en pots de yaourt
  fr: "Un pot de yaourt fait 125 ml : environ 70 g de farine, 105 g de sucre, 100 g de riz ou 115 g d’huile. Pour 250 g de farine, comptez 3,5 pots non tassés."
  en: "A yoghurt pot holds 125 ml: about 70 g of flour, 105 g of sugar, 100 g of rice or 115 g of oil. For 250 g of flour, allow 3.5 loosely filled pots."

bowl_measure:
  questions:
    - Un bol, c’est combien de ml ?
    - Un bol en grammes
    - Grammes de farine en bols
    - Un bol de semoule, quel poids ?
    - Combien de bols ?
    - How much is a bowl?
    - A bowl in grams
  fr: "Un bol courant fait environ 350 ml : 185 g de farine, 250 g de semoule, 280 g de riz ou 290 g de sucre. Les bols varient beaucoup, alors vérifiez le vôtre avec une bouteille d’eau de 500 ml."
  en: "An ordinary bowl holds about 350 ml: 185 g of flour, 250 g of semolina, 280 g of rice or 290 g of sugar. Bowls vary a lot, so check yours against a 500 ml bottle of water."

tea_glass:
  questions:
    - Combien de verres à thé ?
    - Un verre à thé en grammes
    - Un verre à thé de semoule en grammes
    - Un verre à thé en ml
    - En verres à thé
    - How much is a tea glass?
  fr: "Un petit verre à thé fait environ 80 ml : 40 g de farine, 55 g de semoule ou 65 g de riz ou de sucre. Les grands verres à thé contiennent près du double, alors vérifiez le vôtre."
  en: "A small tea glass holds about 80 ml: 40 g of flour, 55 g of semolina or 65 g of rice or sugar. Large tea glasses hold nearly double, so check yours."

tomato_tin_measure:
  questions:
    - Combien de boîtes de tomate dans un kilo ?
    - Mesurer avec une boîte de tomate vide
    - En pots de tomate
    - Une petite boîte, combien de cuillères ?
    - Grams of flour in tomato cups
    - Measure with a tomato tin
  fr: "Une boîte de tomate de 400 g, vide et remplie à ras, contient environ 320 g de riz ou 210 g de farine : il en faut 3 bonnes pour 1 kg de riz. La petite boîte de 70 g fait 4 à 5 cuillères à soupe, soit 55 g de riz."
  en: "An empty 400 g tomato tin, filled level, holds about 320 g of rice or 210 g of flour: a generous 3 make 1 kg of rice. The small 70 g tin is 4 to 5 tablespoons, or 55 g of rice."

tin_sizes:
  questions:
    - Une boîte de tomate, c’est combien de grammes ?
    - How many grams is a sachet of tomato paste?
    - A tin of tomato paste in grams
    - How many ml in a tin of coconut milk?
  fr: Une boîte courante de tomates ou de haricots pèse 400 g, et une de lait de coco contient 400 ml. Le concentré de tomate se vend surtout en sachets ou en petites boîtes de 70 g. Le poids exact est sur l’étiquette.
  en: A standard tin of tomatoes or beans weighs 400 g, and one of coconut milk holds 400 ml. Tomato paste mostly comes in 70 g sachets or small tins. The exact weight is on the label.

milk_tin_measure:
  questions:
    - How many milk tins?
    - A milk tin in grams
    - Kilos de riz en boîtes de lait
    - Milk tins of rice in a kilo
    - Un kapoaka, quel poids ?
    - C’est quoi un kapoaka ?
  fr: "La grande boîte de lait concentré, le kapoaka de Madagascar, contient environ 285 g de riz : il en faut 3,5 pour 1 kg. La petite boîte de lait non sucré en contient à peu près la moitié, soit 7 par kilo."
  en: "The large condensed milk tin, Madagascar’s kapoaka, holds about 285 g of rice: 3.5 make 1 kg. The small evaporated milk tin holds roughly half that, so 7 to the kilo."

paint_bucket_measure:
  questions:
    - How many kilos is a paint bucket?
    - How many dericas in a paint rubber?
    - Custard bucket in kg
    - Un seau de peinture, combien de kilos ?
    - How many cups in a paint?
    - A paint of garri
  fr: "Le seau du marché fait environ 4 litres, soit 17 tasses : bien bombé, c’est près de 4 kg de riz ou de haricots, ou 5 dericas. Un sac de riz de 50 kg en donne 12 à 13. Le gari, plus léger, pèse moins."
  en: "The market paint bucket holds about 4 litres, or 17 cups: well heaped, that is nearly 4 kg of rice or beans, or 5 dericas. A 50 kg bag of rice gives 12 to 13 of them. Gari is lighter, so it weighs less."

gorogoro_measure:
  questions:
    - How many kilos is a gorogoro?
    - What is a gorogoro?
    - Un gorogoro, ça pèse combien ?
    - How much is a gunia?
  fr: "Un gorogoro est une boîte qui contient environ 2 kg de maïs ou de haricots, et une gunia un sac d’environ 90 kg. Ce sont des volumes : le poids varie selon le grain et le vendeur."
  en: "A gorogoro is a tin that holds about 2 kg of maize or beans, and a gunia is a sack of about 90 kg. They are volumes: the weight varies with the grain and the seller."

calibrate_container:
  questions:
    - Un sakombi, ça pèse combien ?
    - Un ekolo en grammes
    - Un tongolo en grammes
    - Une tia, ça pèse combien ?
    - Combien de plats yoruba ?
    - A tumpeco in ml
    - What is a debe?
    - How many margarine tins?
    - Grams of flour in margarine tins
    - Mesurer avec une calebasse
    - What is a congo of rice?
  fr: Cette mesure varie trop d’un endroit à l’autre pour donner un chiffre sûr. Remplissez-la d’eau avec une bouteille de 500 ml pour connaître son volume. Chaque litre contient environ 800 g de riz ou de haricots, 650 g de gari ou 530 g de farine.
  en: That measure varies too much from place to place to give a reliable figure. Fill it with water from a 500 ml bottle to find its volume. Each litre holds about 800 g of rice or beans, 650 g of gari or 530 g of flour.

bottle_volume:
  questions:
    - Ça fait combien de bouteilles ?
    - Combien de verres dans une bouteille ?
    - How many bottles is that?
    - A bottle in litres
  fr: Une grande bouteille d’eau fait 1,5 litre, soit 7 à 8 verres, et une petite 500 ml. Une bouteille de type vin fait 750 ml. Pour 10 litres, prévoyez 7 grandes bouteilles.
  en: A large water bottle is 1.5 litres, or 7 to 8 glasses, and a small one is 500 ml. A wine-style bottle is 750 ml. For 10 litres, allow 7 large bottles.

kilo_in_cups:
  questions:
    - Un kilo de farine, combien de verres ?
    - Un kilo de sucre, combien de verres ?
    - Un kilo de miel, combien de verres ?
    - How many cups in a kilo?
    - A kilo of flour in cups
    - How many cups in a kg?
  fr: En verres de 200 ml, 1 kg fait environ 9,5 verres de farine, 6 de sucre ou de riz, et 3,5 de miel. En tasses de 240 ml, comptez 8 de farine, 5 de sucre ou de riz, et 3 de miel.
  en: In 200 ml glasses, 1 kg is about 9.5 of flour, 6 of sugar or rice, and 3.5 of honey. In 240 ml cups, allow 8 of flour, 5 of sugar or rice, and 3 of honey.

spoon_volumes:
  questions:
    - Combien de cuillères pour des ml ?
    - How many spoons is 100 ml?
    - Des cl de lait en cuillères
  fr: Une cuillère à soupe fait 15 ml et une cuillère à café 5 ml. Comptez donc environ 7 cuillères à soupe pour 100 ml, 10 pour 150 ml et 17 pour un quart de litre.
  en: A tablespoon is 15 ml and a teaspoon 5 ml. So allow about 7 tablespoons for 100 ml, 10 for 150 ml and 17 for a quarter of a litre.

spoon_weights:
  questions:
    - Combien de cuillères pour des grammes ?
    - Grams in spoons
    - Grammes de pâte d’arachide en cuillères
    - A spoon of honey in grams
    - Grams of cornflour in tablespoons
  fr: Une cuillère à soupe rase pèse environ 8 g de farine ou de fécule, 12 g de sucre, 14 g d’huile, 16 g de pâte d’arachide ou de concentré de tomate, et 21 g de miel. Une cuillère à café en contient le tiers.
  en: A level tablespoon holds about 8 g of flour or cornflour, 12 g of sugar, 14 g of oil, 16 g of peanut paste or tomato paste, and 21 g of honey. A teaspoon holds a third of that.

dessertspoon:
  questions:
    - How much is a dessertspoon?
    - Is a dessertspoon two teaspoons?
    - Une cuillère à dessert, c’est combien ?
  fr: Une cuillère à dessert fait 10 ml, soit 2 cuillères à café. Il en faut 3 pour faire 2 cuillères à soupe.
  en: A dessertspoon is 10 ml, or 2 teaspoons. It takes 3 of them to make 2 tablespoons.

cooking_spoon:
  questions:
    - How big is a cooking spoon?
    - How much is a serving spoon?
    - Une cuillère de service, c’est combien ?
    - A serving spoon in tablespoons
  fr: Une grande cuillère de service contient environ 45 à 60 ml, soit 3 à 4 cuillères à soupe. Elles varient, alors mesurez la vôtre une fois avec de l’eau.
  en: A large cooking spoon holds about 45 to 60 ml, or 3 to 4 tablespoons. They vary, so measure yours once with water.

heaped_spoon:
  questions:
    - Cuillère rase ou bombée ?
    - Une cuillère rase
    - Heaped or level?
    - A heaped spoon
    - Faut-il tasser la farine ?
  fr: "Sauf précision, une mesure est rase : remplissez sans tasser et égalisez au couteau. Une cuillère bombée contient jusqu’au double, ce qui compte pour le sel et la levure."
  en: "Unless the recipe says otherwise, a measure is level: fill it without packing and scrape it flat with a knife. A heaped spoon holds up to double, which matters for salt and raising agents."
