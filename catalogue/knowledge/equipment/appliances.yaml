air_fryer_chicken:
  questions:
    - Poulet à l’air fryer
    - How long for chicken in the air fryer?
    - Chicken wings in the air fryer
    - Turkey in the air fryer
  fr: À 190 °C, comptez 20 à 25 min pour des ailes de poulet et 25 à 30 min pour des pilons ou des cuisses, en une seule couche. Retournez à mi-cuisson et vérifiez 74 °C à cœur. Des morceaux déjà bouillis dorent en 10 à 15 min.
  en: At 190 °C, allow 20 to 25 min for chicken wings and 25 to 30 min for drumsticks or thighs, in one layer. Turn halfway and check for 74 °C inside. Pieces that are already boiled brown in 10 to 15 min.

air_fryer_fish:
  questions:
    - Poisson à l’air fryer
    - How long for fish in the air fryer?
  fr: À 190 °C, comptez 10 à 12 min pour des filets et 18 à 25 min pour un poisson entier entaillé. Séchez-le, huilez-le et retournez-le une fois. La chair doit être opaque et quitter l’arête.
  en: At 190 °C, allow 10 to 12 min for fillets and 18 to 25 min for a slashed whole fish. Dry it, oil it and turn it once. The flesh should be opaque and leave the bone.

air_fryer_meat:
  questions:
    - Viande à l’air fryer
    - Suya in the air fryer
    - Brochettes à l’air fryer
    - How long for beef in the air fryer?
    - Sausages in the air fryer
  fr: "À 190 °C, comptez 10 à 15 min pour des brochettes, des boulettes ou des saucisses, en les retournant, et vérifiez la cuisson à cœur. Les morceaux à ragoût doivent d’abord mijoter : l’appareil les dore sans les attendrir."
  en: "At 190 °C, allow 10 to 15 min for skewers, meatballs or sausages, turning once, and check that they are cooked through. Stewing cuts must be simmered first: the fryer browns them but does not tenderise."

air_fryer_chips:
  questions:
    - Igname à l’air fryer
    - Chips in the air fryer
    - Potatoes in the air fryer
    - Patate douce à l’air fryer
    - Frites à l’air fryer
  fr: Comptez 20 à 25 min à 190 °C, en secouant le panier deux fois. Rincez les bâtonnets, séchez-les et enrobez-les de 1 cuillère d’huile. L’igname reste plus moelleuse si elle a d’abord bouilli 10 min.
  en: Allow 20 to 25 min at 190 °C, shaking the basket twice. Rinse the sticks, dry them and toss them in 1 spoonful of oil. Yam stays softer inside if it is boiled for 10 min first.

air_fryer_pastries:
  questions:
    - Samoussas à l’air fryer
    - Spring rolls in the air fryer
    - Meat pies in the air fryer
    - Bricks à l’air fryer
    - Nems à l’air fryer
    - Chin chin in the air fryer
    - Frozen samosas in the air fryer
  fr: "Huilez-les au pinceau et cuisez à 180 °C en retournant une fois : 10 à 12 min pour les petites pièces, 15 à 20 min pour les chaussons épais. Surgelés, ils demandent environ 4 min de plus. La farce, cuite d’avance, doit être brûlante."
  en: "Brush them with oil and cook at 180 °C, turning once: 10 to 12 min for small pieces, 15 to 20 min for thick pies. From frozen, allow about 4 min more. Any filling, cooked beforehand, must be piping hot."

air_fryer_batter:
  questions:
    - Puff puff in the air fryer
    - Beignets à l’air fryer
    - Beignets au four
    - Cake in the air fryer
    - Bake puff puff instead of frying
  fr: Une pâte molle a besoin de moules huilés, remplis à moitié. Comptez 10 à 15 min à 180 °C pour de petites pièces, ou 30 à 35 min à 160 °C pour un petit gâteau. Sans bain d’huile, les beignets ressemblent plutôt à des petits pains.
  en: A soft batter needs oiled moulds, half filled. Allow 10 to 15 min at 180 °C for small pieces, or 30 to 35 min at 160 °C for a small cake. Without deep oil, fritters come out more like buns.

air_fryer_care:
  questions:
    - Clean my air fryer
    - Foil in the air fryer
    - Mon air fryer fume
    - Papier cuisson dans l’air fryer
    - Baking paper in the air fryer
  fr: "Débranchez-le, laissez refroidir et lavez panier et tiroir à l’eau savonneuse après chaque usage : c’est la vieille graisse qui fume. Papier cuisson et aluminium conviennent s’ils sont lestés par les aliments et laissent passer l’air, jamais pendant le préchauffage."
  en: "Unplug it, let it cool and wash the basket and drawer in soapy water after each use: old grease is what smokes. Baking paper and foil are fine if food weighs them down and air can pass, but never while preheating."

pressure_cooker_leak:
  questions:
    - My pressure cooker is leaking steam
    - Ma cocotte ne siffle pas
    - Ma cocotte-minute fuit
    - Pressure cooker is not whistling
    - Le joint de la cocotte
    - La cocotte ne monte pas en pression
    - Steam comes out the side of my pressure cooker
  fr: Coupez le feu et attendez que la pression soit entièrement tombée. Vérifiez alors qu’il reste de l’eau, que la soupape est dégagée et que le joint est propre et bien placé. Remplacez un joint durci ou fendu, et ne bloquez jamais la soupape.
  en: Turn off the heat and wait until the pressure has dropped completely. Then check that there is water left, the valve is clear and the gasket is clean and seated. Replace a hard or split gasket, and never block the valve.

pressure_cooker_open:
  questions:
    - My pressure cooker lid is stuck
    - Ma cocotte est bloquée
    - When is it safe to open the pressure cooker?
    - Faire tomber la pression
    - J’ai peur que ça explose
    - Can a pressure cooker explode?
  fr: "Ne forcez jamais : un couvercle qui résiste signale souvent un reste de pression. Hors du feu, attendez 15 à 20 min que le témoin redescende, puis ouvrez la soupape, loin du visage. N’ouvrez que si plus aucune vapeur ne sort."
  en: "Never force it: a lid that resists often means there is still pressure. Off the heat, wait 15 to 20 min for the indicator to drop, then open the valve, away from your face. Open the lid only when no more steam comes out."

pressure_cooker_burn:
  questions:
    - Instant pot says burn
    - Ma cocotte-minute attache
  fr: Arrêtez, laissez tomber la pression, puis ouvrez et décollez le fond ; s’il est noir, transvasez et lavez la cuve. Il faut au moins 250 ml de liquide clair. Posez la tomate et les sauces épaisses sur le dessus, sans mélanger.
  en: Stop, let the pressure drop, then open it and loosen the bottom; if that is black, tip the food out and wash the pot. It needs at least 250 ml of thin liquid. Put tomato and thick sauces on top, without stirring.

pressure_cooker_whistles:
  questions:
    - How many whistles?
    - How many whistles in a pressure cooker?
    - Combien de sifflements ?
    - Ma cocotte-minute, quand elle siffle
    - Quand la cocotte siffle, je baisse le feu ?
    - Do I lower the heat when the pressure cooker whistles?
  fr: Fiez-vous plutôt à la montre, car le rythme varie d’un modèle à l’autre. Au premier sifflement, baissez le feu et comptez 10 min pour le poulet, 25 pour les haricots trempés et 35 pour le bœuf ou la chèvre.
  en: Go by the clock instead, as the rate varies between cookers. At the first whistle, lower the heat and allow 10 min for chicken, 25 for soaked beans and 35 for beef or goat.

rice_pressure:
  questions:
    - Riz à la cocotte-minute
    - How long for rice in a pressure cooker?
  fr: Mettez 1,25 volume de liquide pour 1 de riz rincé. Comptez 4 min sous pression pour un riz blanc, 7 pour un riz étuvé et 20 pour un riz complet. Laissez ensuite la pression tomber seule.
  en: Use 1.25 parts liquid to 1 of rinsed rice. Allow 4 min under pressure for white rice, 7 for parboiled and 20 for brown. Then let the pressure drop by itself.

no_pressure_cooker:
  questions:
    - I don’t have a pressure cooker
    - Cuire sans cocotte-minute
    - Remplacer la cocotte-minute
  fr: Une marmite épaisse et bien couverte fait le même travail, en 3 fois plus de temps environ. Gardez un petit frémissement et complétez à l’eau chaude.
  en: A heavy, tightly covered pot does the same job in about 3 times as long. Keep it at a gentle simmer and top up with hot water.

blender_struggles:
  questions:
    - My blender won’t blend
    - Mon mixeur s’est arrêté
    - Mon mixeur chauffe et n’écrase pas
    - My blender is overheating
    - My blender stopped working
    - My blender won’t blend the beans
    - Mon mixeur sent le brûlé
  fr: Débranchez-le et laissez-le refroidir 30 min. Reprenez par petites quantités, coupées ou trempées, avec un peu de liquide au fond et par à-coups de 30 secondes. S’il fume ou sent encore le brûlé, ne l’utilisez plus.
  en: Unplug it and let it cool for 30 min. Start again with small batches, chopped or soaked, with a little liquid at the bottom and in bursts of 30 seconds. If it smokes or still smells of burning, stop using it.

blender_choose:
  questions:
    - Quel mixeur choisir ?
    - Mortar or blender, which is better?
    - Piler ou moudre à la machine, le mieux ?
    - Difference between a blender and a food processor
  fr: Un blender d’environ 1000 W convient aux sauces, aux jus et aux haricots trempés. Le robot hache et travaille les pâtes épaisses, et un petit moulin réduit les graines sèches en poudre. Le mortier garde plus de texture et se passe de courant.
  en: A jug blender of about 1000 W suits sauces, drinks and soaked beans. A food processor chops and handles stiff doughs, and a small mill grinds dry seeds. A mortar keeps more texture and needs no power.

deep_fryer:
  questions:
    - Comment utiliser une friteuse ?
    - How do I use a deep fryer?
    - Nettoyer la friteuse
    - Clean a deep fryer
  fr: Remplissez la cuve bien sèche entre les repères, réglez sur 175 °C et ne chargez le panier qu’à moitié. Pour la nettoyer, débranchez-la et attendez que l’huile soit froide. Ne mouillez jamais la partie électrique.
  en: Fill the dry tank to between the marks, set it to 175 °C and load the basket only halfway. To clean it, unplug it and wait until the oil is cold. Never wet the electrical part.

microwave_cook:
  questions:
    - Ça se cuit au micro-ondes ?
    - Cook vegetables in the microwave
    - Potatoes in the microwave
    - Plantain au micro-ondes
  fr: Il cuit bien les légumes, mais ne dore pas. Couverts, avec un peu d’eau, comptez 4 à 6 min, et 6 à 10 min pour une pomme de terre ou un plantain à la peau percée. Le manioc, le taro, leurs feuilles et les haricots secs doivent bouillir à la marmite.
  en: It cooks vegetables well but does not brown. Covered, with a little water, allow 4 to 6 min, or 6 to 10 min for a potato or plantain with its skin pierced. Cassava, taro, their leaves and dried beans must be boiled in a pot.

microwave_clean:
  questions:
    - Nettoyer le micro-ondes
    - My microwave smells
  fr: "Faites-y chauffer 3 min un bol d’eau avec des rondelles de citron. Laissez la porte fermée 5 min, puis essuyez : la vapeur a tout décollé."
  en: "Heat a bowl of water with lemon slices in it for 3 min. Leave the door shut for 5 min, then wipe: the steam will have loosened everything."

kettle_descale:
  questions:
    - Détartrer la bouilloire
    - Descale a kettle
    - Limescale in my pot
    - Calcaire dans la casserole
  fr: Faites-y chauffer moitié eau, moitié vinaigre blanc, puis laissez agir 30 min. Rincez, faites bouillir une eau propre et jetez-la.
  en: Heat equal parts water and white vinegar in it, then leave for 30 min. Rinse, boil a fresh lot of water and pour that away.

air_fryer_reheat:
  questions:
    - Reheat food in the air fryer
    - Réchauffer à l’air fryer
  fr: "Il réchauffe très bien fritures et grillades : 5 à 10 min à 170 °C, jusqu’à 74 °C à cœur. Le riz et les sauces y sèchent ; préférez la casserole ou le micro-ondes."
  en: "It reheats fried and grilled food very well: 5 to 10 min at 170 °C, to 74 °C inside. Rice and sauces dry out in it, so use a pan or the microwave for those."

blender_leak:
  questions:
    - My blender is leaking
    - Le joint du mixeur fuit
  fr: Débranchez-le, videz le bol et vérifiez que le joint est à plat et la base bien vissée. Remplacez un joint usé ou un bol fendu. Si du liquide est entré dans le moteur, faites-le vérifier avant de le rebrancher.
  en: Unplug it, empty the jug and check that the seal lies flat and the base is screwed tight. Replace a worn seal or a cracked jug. If liquid has got into the motor, have it checked before plugging it in again.
