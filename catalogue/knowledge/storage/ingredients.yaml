keep_raw_meat:
  questions:
    - Conserver la viande crue
    - How long does raw chicken keep in the fridge?
    - Combien de temps se garde la viande ?
    - Keep meat
    - La viande hachée d’hier est encore bonne ?
  fr: "Au plus froid du frigo, en boîte fermée : 1 à 2 jours pour le poulet cru, les abats et la viande hachée, 3 jours pour les morceaux. Au-delà, congelez."
  en: "In the coldest part of the fridge, in a closed container: 1 to 2 days for raw chicken, offal and mince, 3 days for whole cuts. Beyond that, freeze it."

keep_thawed:
  questions:
    - Conserver un aliment décongelé
    - How long does thawed food keep?
    - Thawed mince, ok until tomorrow?
    - Is the thawed chicken still all right?
    - Feuilles décongelées, elles vont tenir ?
    - Garder la viande décongelée
    - Keep thawed fish
  fr: "Décongelé au frigo, un aliment cru s’y garde 1 à 2 jours, et un plat cuit 1 jour. Décongelé à l’eau ou au micro-ondes, il se cuit aussitôt. S’il est resté plus de 2 h à température ambiante, jetez-le."
  en: "Thawed in the fridge, raw food keeps there for 1 to 2 days, and a cooked dish for 1 day. If it thawed in water or the microwave, cook it at once. If it spent over 2 hours at room temperature, throw it away."

freeze_meat:
  questions:
    - Congeler la viande
    - How long does meat keep in the freezer?
    - Congeler le poisson
    - How long does fish keep in the freezer?
    - Congeler le poulet cru
    - Can I freeze chicken?
  fr: "Bien emballés à -18 °C : 3 mois pour la viande hachée et le poisson gras, 6 mois pour le poisson maigre, 9 mois pour le poulet et la viande en morceaux."
  en: "Well wrapped at -18 °C: 3 months for mince and oily fish, 6 months for lean fish, 9 months for chicken and cuts of meat."

keep_fish:
  questions:
    - Conserver le poisson frais
    - How long does fish keep?
    - Store fish
    - How long does raw fish keep
  fr: Videz-le et gardez-le 1 à 2 jours au plus froid du frigo, sur de la glace si possible. Sinon, congelez-le le jour même.
  en: Gut it and keep it for 1 to 2 days in the coldest part of the fridge, on ice if you can. Otherwise freeze it the same day.

keep_smoked_fish:
  questions:
    - Conserver le poisson fumé
    - Store stockfish
    - Store crayfish
    - Conserver le guedj
    - How long does smoked fish keep?
    - Can I freeze smoked fish?
    - Poisson fumé sans frigo
    - Smoked fish without a fridge
  fr: Fumé et encore moelleux, il tient 3 jours au frigo ou 3 mois au congélateur. Bien sec, il se garde quelques semaines en boîte hermétique, à l’abri de l’humidité.
  en: Smoked and still moist, it keeps for 3 days in the fridge or 3 months in the freezer. Fully dried, it keeps for some weeks in an airtight container, away from damp.

keep_eggs:
  questions:
    - Conserver les œufs
    - How long do boiled eggs keep?
    - How long do eggs last?
    - Les œufs au frigo ou dehors ?
    - Fridge or outside for eggs in this heat?
  fr: Gardez-les au frigo, sans les laver, environ 3 semaines. Un œuf dur tient 1 semaine au frigo dans sa coquille.
  en: Keep them in the fridge, unwashed, for about 3 weeks. A hard-boiled egg keeps for 1 week in the fridge in its shell.

keep_milk:
  questions:
    - Conserver le lait
    - How long does milk last?
    - Keep opened milk
  fr: Une fois ouverts, le lait, le yaourt et le fromage frais tiennent 3 jours au frigo. Le beurre et le fromage à pâte dure y tiennent 3 semaines, bien emballés.
  en: Once opened, milk, yoghurt and fresh cheese keep for 3 days in the fridge. Butter and hard cheese keep there for 3 weeks, well wrapped.

keep_tomatoes:
  questions:
    - Conserver les tomates
    - Can I freeze tomatoes?
    - Conserver les tomates sans frigo
    - Les tomates au frigo ou pas ?
  fr: Laissez-les mûrir à l’ombre, sans les empiler. Mûres, elles tiennent 2 à 3 jours dans un panier aéré, au plus frais, et 5 jours au frigo ; pour les sauces, congelez-les entières ou mixées.
  en: Let them ripen in the shade, in one layer. Once ripe, they keep for 2 to 3 days in an airy basket in the coolest spot, and 5 days in the fridge; for sauces, freeze them whole or blended.

keep_onions:
  questions:
    - Conserver les oignons
    - How do I store garlic?
    - Freeze onions
  fr: Gardez-les au sec, à l’ombre et à l’air, jamais dans un sac plastique. Une fois coupés, ils tiennent 5 jours au frigo en boîte, ou se congèlent.
  en: Keep them dry, dark and ventilated, never in a plastic bag. Once cut, they keep for 5 days in a box in the fridge, or can be frozen.

keep_potatoes:
  questions:
    - Conserver les pommes de terre
    - Store sweet potatoes
    - Conserver le taro
  fr: Gardez-les non lavées, dans un endroit sombre, frais et aéré, 2 à 3 semaines. Retirez vite celles qui s’abîment.
  en: Keep them unwashed somewhere dark, cool and airy for 2 to 3 weeks. Remove any that start to spoil.

keep_yam:
  questions:
    - Conserver l’igname
    - Can I freeze yam?
    - Keep cut yam
    - Garder un tubercule entamé
  fr: Entière, elle tient plusieurs semaines au sec, à l’ombre et à l’air, hors du frigo. Entamée, épluchez-la, coupez-la et congelez-la ; elle se cuit sans décongeler.
  en: Whole, it keeps for several weeks somewhere cool, dry and airy, out of the fridge. Once cut, peel, slice and freeze it; cook it from frozen.

keep_cassava:
  questions:
    - Conserver le manioc
    - Can I freeze cassava?
  fr: Il s’abîme en 2 à 3 jours. Épluchez-le et congelez-le en tronçons, jusqu’à 3 mois. Jetez-le s’il a des stries noires ou bleues.
  en: It spoils in 2 to 3 days. Peel it and freeze it in chunks for up to 3 months. Discard it if it has black or blue streaks.

keep_plantain:
  questions:
    - Conserver le plantain
    - Can I freeze plantain?
    - Keep bananas
    - Keep plantain from ripening
    - Mettre les bananes au frigo
  fr: "Gardez-les à l’air jusqu’à la maturité voulue, puis 4 jours au frigo : la peau noircit, pas la chair. Épluchés, ils se congèlent 3 mois."
  en: "Keep them in the open until as ripe as you like, then for 4 days in the fridge: the skin blackens, not the flesh. Peeled, they freeze for 3 months."

keep_greens:
  questions:
    - Conserver les feuilles
    - Freeze leafy greens
    - Keep lettuce
    - Congeler les feuilles de manioc
    - Spinach goes slimy in two days
    - Les feuilles jaunissent
    - Can I freeze spinach?
  fr: "Enveloppez-les, non lavées, dans un linge à peine humide : 3 jours au frigo. Pour les congeler, blanchissez les feuilles à cuire 2 min et pressez-les."
  en: "Wrap them, unwashed, in a barely damp cloth: 3 days in the fridge. To freeze cooking greens, blanch them for 2 min and squeeze them dry."

keep_herbs:
  questions:
    - Conserver les herbes
    - Can I freeze herbs?
    - Keep herbs fresh
    - Keep coriander
    - Conserver la menthe
  fr: Mettez les tiges dans un verre d’eau, ou dans un linge humide au frigo, pour 1 semaine. Hachées, elles se congèlent très bien.
  en: Stand the stems in a glass of water, or wrap them in a damp cloth in the fridge, for 1 week. Chopped, they freeze very well.

keep_okra:
  questions:
    - Conserver le gombo
    - Can I freeze okra?
    - Garder les gombos frais plus longtemps
    - Mes gombos noircissent
    - My okra goes black
  fr: Gardez-le bien sec, 3 jours au frigo dans du papier. Il se congèle entier ou haché, 6 mois, et se cuit sans décongeler.
  en: Keep it dry, wrapped in paper, for 3 days in the fridge. It freezes whole or chopped for 6 months and cooks from frozen.

keep_chilli:
  questions:
    - Conserver le piment
    - Freeze chillies
  fr: "Au sec dans le frigo, comptez 2 semaines. Au congélateur, entiers, 6 mois : ils se râpent ou se mixent encore gelés."
  en: "Kept dry in the fridge, allow 2 weeks. In the freezer, whole, 6 months: grate or blend them still frozen."

keep_vegetables:
  questions:
    - Conserver les légumes
    - Freeze vegetables
    - Keep carrots
    - Conserver le chou
  fr: Gardez-les non lavés dans le bas du frigo, à l’écart des fruits, environ 1 semaine. Pour les congeler, blanchissez-les 2 min et séchez-les.
  en: Keep them unwashed in the bottom of the fridge, away from fruit, for about 1 week. To freeze them, blanch for 2 min and dry them.

keep_avocado:
  questions:
    - Conserver un avocat
    - Avocado turns brown
  fr: Mûr, il tient 3 jours au frigo. Coupé, citronnez-le, filmez-le au contact et mangez-le le lendemain au plus tard.
  en: Ripe, it keeps for 3 days in the fridge. Once cut, rub it with lemon, wrap it tightly and eat it by the next day.

keep_fruit:
  questions:
    - Conserver les mangues
    - Keep cut fruit
    - Conserver l’ananas
    - Keep watermelon
    - Freeze mango
    - Conserver les fruits
    - Freeze bananas
  fr: Laissez mûrir à l’air, puis mettez au frigo. Un fruit coupé tient 3 jours au froid en boîte, ou 6 mois congelé en morceaux.
  en: Ripen it in the open, then refrigerate. Cut fruit keeps for 3 days chilled in a box, or 6 months frozen in pieces.

keep_dry_goods:
  questions:
    - Conserver la farine
    - How do I store garri?
    - Store dry beans
    - Conserver un sac de riz
    - Store a bag of rice
    - Conserver le mil
    - Store beans
    - Store a big bag
    - Keep uncooked rice
    - Conserver la semoule
    - Store maize
    - Store the harvest
    - Conserver le fonio
    - Store lentils
    - Can I freeze flour?
  fr: Gardez les produits secs en boîte hermétique, à l’ombre et au-dessus du sol. Les farines tiennent 3 à 6 mois, davantage au congélateur, et les grains crus environ 1 an.
  en: Keep dry goods in airtight containers, shaded and off the floor. Flours keep for 3 to 6 months, longer in the freezer, and uncooked grains for about 1 year.

weevils:
  questions:
    - Des charançons dans le riz
    - Weevils in flour
    - Éviter les charançons
    - Weevils in beans
    - Store beans against weevils
    - Beetles in my beans
    - Insects in the flour
    - Des insectes dans le riz
    - Des mites dans le couscous
    - Tiny insects in the powder
    - Weevils in garri
    - Charançons dans le maïs
    - Are weevils harmful?
    - Worms in my beans
    - Des larves dans les haricots
  fr: Triez, puis congelez les grains 4 jours et rangez-les en boîte hermétique. Jetez un lot très infesté. Ne mettez jamais d’insecticide sur la nourriture.
  en: Pick them over, then freeze the grains for 4 days and store them airtight. Discard a badly infested batch. Never put insecticide on food.

keep_oil:
  questions:
    - Conserver l’huile
    - Store palm oil
  fr: "Gardez-la bien fermée, à l’abri de la lumière et de la chaleur, environ 6 mois après ouverture. Si elle sent la peinture ou le savon, elle est rance : jetez-la."
  en: "Keep it tightly closed, away from light and heat, for about 6 months after opening. If it smells of paint or soap, it is rancid: discard it."

keep_spices:
  questions:
    - Conserver les épices
    - Do spices go bad?
    - Spices lost their colour and smell
    - Garder le piment moulu
    - Store curry powder
  fr: "En pots fermés, loin du feu et de la lumière : environ 6 mois moulues, 2 ans entières. Jetez celles qui ont pris l’humidité."
  en: "In closed jars, away from heat and light: about 6 months ground, 2 years whole. Discard any that have got damp."

keep_seeds:
  questions:
    - Conserver la pâte d’arachide
    - Store egusi
    - Store ogbono
    - Conserver les arachides
  fr: Ces graines grasses rancissent vite une fois moulues. Gardez-les en pot hermétique, 1 mois au frigo ou 6 mois au congélateur.
  en: These oily seeds go rancid quickly once ground. Keep them airtight for 1 month in the fridge or 6 months in the freezer.

keep_soumbala:
  questions:
    - Conserver le soumbala
    - Store ogiri
  fr: Sec, il tient plusieurs mois dans un bocal bien fermé. Frais et humide, gardez-le 1 semaine au frigo ou congelez-le en portions.
  en: Dry, it keeps for several months in a tight jar. Fresh and moist, keep it for 1 week in the fridge or freeze it in portions.

keep_honey:
  questions:
    - Conserver le miel
    - Store honey
  fr: Le miel et les dattes se gardent des mois en pot fermé, au sec. Les citrons confits vont au frigo, couverts de leur saumure.
  en: Honey and dates keep for months in a closed jar, somewhere dry. Preserved lemons go in the fridge, covered by their brine.

fridge_temperature:
  questions:
    - Température du frigo
    - Freezer temperature
    - Comment organiser le frigo ?
    - Mon frigo ne refroidit pas
    - My fridge is not cold
  fr: Réglez le frigo à 4 °C au plus et le congélateur à -18 °C. Rangez le cru en boîte fermée, sous les plats cuits, et laissez l’air circuler. Si le frigo ne refroidit plus, jetez le périssable resté tiède plus de 2 h.
  en: Set the fridge to 4 °C or below and the freezer to -18 °C. Keep raw food in closed containers below cooked dishes, and let the air circulate. If the fridge stops cooling, discard perishables left warm for over 2 hours.

keep_pasta:
  questions:
    - Conserver les pâtes cuites
    - How long does couscous keep?
    - Reheat pasta
    - Réchauffer le couscous
  fr: Une fois cuits, mettez-les au frigo dans les 2 h et mangez-les sous 2 jours. Réchauffez une seule fois, avec un peu d’eau.
  en: Once cooked, refrigerate within 2 h and eat within 2 days. Reheat only once, with a splash of water.

kitchen_pests:
  questions:
    - Des cafards dans la cuisine
    - Ants in the sugar
    - Pests in the kitchen
    - A rat in my kitchen
  fr: Enfermez tout dans des boîtes hermétiques, essuyez miettes et eau le soir et sortez la poubelle. Ne pulvérisez rien près des aliments.
  en: Keep everything in airtight containers, wipe up crumbs and water at night and take the bin out. Spray nothing near food.
