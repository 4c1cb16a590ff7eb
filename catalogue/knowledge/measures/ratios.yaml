brine_ratio:
  questions:
    - Combien de sel pour la saumure ?
    - Sel par litre de saumure
    - How much salt for brine?
  fr: Par litre d’eau, comptez 50 g de sel pour des légumes à fermenter ou une volaille, et 100 g pour des olives. Une cuillère à soupe rase de sel fin pèse 18 g. Gardez tout bien immergé, et la volaille au frigo.
  en: Per litre of water, allow 50 g of salt for fermenting vegetables or for poultry, and 100 g for olives. A level tablespoon of fine salt weighs 18 g. Keep everything submerged, and poultry in the fridge.

rice_salt:
  questions:
    - How much salt for rice?
    - Combien de sel pour le riz ?
    - How much salt for a cup of rice?
  fr: Comptez un quart à une demi-cuillère à café de sel par tasse de riz cru, soit environ 2 cuillères à café par kilo. Mettez-en moins s’il cuit dans un bouillon ou avec un cube.
  en: Allow a quarter to half a teaspoon of salt per cup of raw rice, or about 2 teaspoons a kilo. Use less if it cooks in stock or with a cube.

meat_salt:
  questions:
    - Combien de sel par kilo de viande ?
    - How much salt for chicken?
    - Combien de sel pour le poisson ?
  fr: Comptez environ 10 g de sel par kilo sans os, soit un peu moins de 2 cuillères à café rases. Avec des os, un cube ou un mélange déjà salé, 1 cuillère suffit.
  en: Allow about 10 g of salt per boneless kilo, a little under 2 level teaspoons. With bones, a cube or a salted spice mix, 1 teaspoon is enough.

chilli_amount:
  questions:
    - Combien de piments mettre ?
    - Combien de piment dans la sauce ?
    - How many scotch bonnets?
    - How much chilli powder?
  fr: Pour 4 à 6 personnes, 1 piment fort laissé entier parfume sans trop piquer ; mixé, il donne une sauce bien relevée. En poudre, partez d’une demi-cuillère à café. La force des piments varie, alors goûtez avant d’en rajouter.
  en: For 4 to 6 people, 1 hot chilli left whole gives flavour without much heat; blended, it makes a properly hot stew. With powder, start with half a teaspoon. Chillies vary in strength, so taste before adding more.

spice_amount:
  questions:
    - How much curry powder?
    - Combien d’épices mettre ?
    - How much thyme?
    - Combien de ras el hanout ?
    - How much cumin?
  fr: Pour 4 à 6 personnes, partez de 2 cuillères à café d’un mélange doux, ou de la moitié pour une épice seule ou des herbes séchées. Pour le girofle et la muscade, une pincée suffit. Goûtez à mi-cuisson avant d’en rajouter.
  en: For 4 to 6 people, start with 2 teaspoons of a mild blend, or half that of a single spice or dried herb. For cloves and nutmeg, a pinch is enough. Taste halfway through before adding more.

stew_base_amount:
  questions:
    - Combien d’oignons par personne ?
    - How many tomatoes per person?
    - How many tomatoes for stew?
    - Combien d’oignons pour un yassa de 10 personnes ?
  fr: Pour une sauce, comptez 1 à 2 tomates et un demi-oignon par personne. Pour un yassa ou une autre sauce aux oignons, il faut plutôt 2 oignons chacun, car ils fondent beaucoup.
  en: For a stew, allow 1 to 2 tomatoes and half an onion a person. For yassa or another onion sauce, you need more like 2 onions each, as they cook right down.

peanut_paste_amount:
  questions:
    - Combien de pâte d’arachide par personne ?
    - Combien de pâte d’arachide dans la sauce ?
    - How much peanut butter for soup?
  fr: "Comptez 2 à 3 cuillères à soupe par personne, soit environ 250 g pour 6, dans 1,5 litre de liquide. La sauce épaissit en mijotant : attendez avant d’en rajouter."
  en: Allow 2 to 3 tablespoons a person, or about 250 g for 6, in 1.5 litres of liquid. The sauce thickens as it simmers, so wait before adding more.

egusi_amount:
  questions:
    - How much egusi for soup?
    - How many cups of egusi?
    - Combien d’egusi par personne ?
    - How much ogbono?
  fr: "Pour 6 personnes, comptez environ 250 g d’egusi moulu, soit 2 bonnes tasses. L’ogbono épaissit bien plus : 60 à 80 g suffisent."
  en: "For 6 people, allow about 250 g of ground egusi, a generous 2 cups. Ogbono thickens far more: 60 to 80 g is enough."

jollof_ratio:
  questions:
    - How many tomatoes for jollof rice?
    - How many tomatoes for a kilo of rice?
    - How much tomato paste for rice?
    - Combien de tomates pour le riz gras ?
    - How much oil for jollof?
  fr: Pour 1 kg de riz, comptez environ 6 tomates, 3 poivrons rouges, 2 oignons, 140 g de concentré et 150 ml d’huile. Faites bien réduire cette base avant d’ajouter le riz. Cela sert 10 personnes.
  en: For 1 kg of rice, allow about 6 tomatoes, 3 red peppers, 2 onions, 140 g of tomato paste and 150 ml of oil. Reduce that base well before adding the rice. It serves 10 people.

frying_oil_amount:
  questions:
    - How much oil for deep frying?
    - Combien d’huile pour la friture ?
  fr: Il faut 5 cm d’huile pour des beignets, soit environ 1,5 litre dans une casserole de 20 cm, et 1 cm pour du plantain ou du poisson à la poêle. Ne remplissez jamais le récipient à plus du tiers.
  en: You need 5 cm of oil for fritters, about 1.5 litres in a 20 cm pan, and 1 cm for shallow-frying plantain or fish. Never fill the pan more than a third full.

pasta_water:
  questions:
    - Combien d’eau pour les pâtes ?
    - How much water for spaghetti?
    - How much salt for pasta?
  fr: Comptez 1 litre d’eau et 1 cuillère à café de sel pour 100 g de pâtes. Pour un paquet de 500 g, 4 litres suffisent si vous remuez au début.
  en: Allow 1 litre of water and 1 teaspoon of salt for 100 g of pasta. For a 500 g packet, 4 litres is enough if you stir at the start.

porridge_ratio:
  questions:
    - How much flour for porridge?
    - Combien de farine pour la bouillie ?
    - Combien d’eau pour la bouillie ?
    - How much water for oats?
  fr: Pour une bouillie à boire, comptez 80 à 100 g de farine par litre d’eau, soit 3 cuillères à soupe par tasse. Pour des flocons d’avoine, prenez 1 volume pour 2 de liquide. Elle épaissit en refroidissant.
  en: For a drinking porridge, allow 80 to 100 g of flour per litre of water, or 3 tablespoons a cup. For oats, use 1 part to 2 of liquid. It thickens as it cools.

juice_sugar:
  questions:
    - Combien de sucre par litre de jus ?
    - Combien de sucre dans le bissap ?
    - How much sugar for zobo?
    - Combien de bissap par litre d’eau ?
    - How much ginger per litre?
  fr: Partez de 60 à 80 g de sucre par litre, soit 5 à 7 cuillères à soupe, et goûtez une fois la boisson froide. Pour ce litre, il faut environ 40 g de fleurs de bissap ou 100 g de gingembre frais.
  en: Start with 60 to 80 g of sugar per litre, or 5 to 7 tablespoons, and taste once the drink is cold. That litre needs about 40 g of dried hibiscus or 100 g of fresh ginger.

bicarbonate_amount:
  questions:
    - Combien de bicarbonate par litre ?
    - How much bicarbonate for beans?
    - How much bicarbonate?
  fr: Un quart de cuillère à café par litre d’eau suffit pour des légumes secs, et une pincée pour une sauce gombo. Dans un gâteau, comptez une demi-cuillère à café pour 250 g de farine, avec un ingrédient acide. Au-delà, il donne un goût de savon.
  en: A quarter teaspoon per litre of water is enough for pulses, and a pinch for okra soup. In a cake, allow half a teaspoon to 250 g of flour, with an acidic ingredient. Any more tastes soapy.
