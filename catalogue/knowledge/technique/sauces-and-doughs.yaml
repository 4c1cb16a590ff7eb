oil_temperature:
  questions:
    - Comment savoir si l’huile est chaude ?
    - Oil temperature for frying
    - Température de friture
    - Température de l’huile
    - L’huile est prête pour frire
    - How do I know the oil is ready?
    - Judge the oil without a thermometer
  fr: Visez 170 à 180 °C. Le manche d’une cuillère en bois plongé dans l’huile doit s’entourer de petites bulles. Si elle fume, elle est trop chaude.
  en: Aim for 170 to 180 °C. The handle of a wooden spoon dipped in the oil should bubble steadily. If the oil smokes, it is too hot.

oil_splatter:
  questions:
    - L’huile éclabousse
    - Stop splashing when frying
    - L’huile saute
    - L’huile pète
  fr: Séchez bien les aliments et les ustensiles, prenez une marmite haute remplie au tiers et déposez les morceaux doucement, en les éloignant de vous.
  en: Dry the food and utensils well, use a deep pot a third full and lower the pieces in gently, away from you.

palm_oil_bleach:
  questions:
    - How do I bleach palm oil?
    - Blanchir l’huile de palme
    - L’huile rouge fume
    - Blanchir l’huile de palme, c’est mauvais ?
  fr: "Je le déconseille : la fumée irrite, l’huile peut prendre feu et perd ses vitamines. Chauffez-la doucement ou coupez-la d’huile neutre. Si elle fume, éteignez, couvrez et laissez refroidir, sans jamais ajouter d’eau."
  en: "I advise against it: the smoke irritates, the oil can catch fire and it loses its vitamins. Use low heat or mix it with neutral oil. If it smokes, turn it off, cover it and let it cool, and never add water."

peanut_sauce:
  questions:
    - Comment savoir si le mafé est cuit ?
    - How long to cook groundnut soup?
    - Grumeaux de pâte d’arachide
    - La sauce arachide est cuite quand ?
    - L’huile du mafé ne remonte pas
    - Faire sortir l’huile de la sauce arachide
    - How do I know groundnut sauce is cooked?
    - Is my groundnut sauce well cooked?
  fr: Délayez la pâte d’arachide dans de l’eau chaude avant de l’ajouter, puis laissez mijoter 30 à 45 min en raclant le fond. Elle est cuite quand l’huile remonte à la surface.
  en: Loosen the peanut butter with hot water before adding it, then simmer for 30 to 45 min, scraping the bottom. It is done when the oil rises to the top.

spices_toast:
  questions:
    - Torréfier les épices
    - How do I grind spices?
    - Griller les épices
  fr: Chauffez-les entières dans une poêle sèche, 1 à 2 min, jusqu’à ce qu’elles embaument. Laissez refroidir avant de moudre.
  en: Heat them whole in a dry pan for 1 to 2 min, until fragrant. Let them cool before grinding.

salt_timing:
  questions:
    - Quand saler ?
    - When do I add salt?
    - Quand ajouter le sel ?
  fr: Salez un peu au début et ajustez à la fin, une fois la sauce réduite. Les condiments fermentés ou fumés salent déjà beaucoup.
  en: Salt lightly at the start and adjust at the end, once the sauce has reduced. Fermented or smoked seasonings already bring a lot of salt.

herbs_timing:
  questions:
    - Quand ajouter les herbes ?
    - When do I add herbs?
  fr: Les herbes sèches et les tiges dures vont au début. Les feuilles fraîches et tendres s’ajoutent dans les 2 dernières minutes.
  en: Dried herbs and woody stems go in at the start. Fresh, tender leaves go in for the last 2 minutes.

simmer:
  questions:
    - Que veut dire mijoter ?
    - What does simmer mean?
    - C’est quoi frémir ?
    - C’est quoi feu doux ?
  fr: C’est cuire à feu doux, avec seulement quelques petites bulles en surface. Les saveurs se fondent sans que le fond brûle.
  en: It means cooking on low heat, with only a few small bubbles at the surface. Flavours blend without the bottom burning.

saute:
  questions:
    - Que veut dire faire revenir ?
    - What does sauté mean?
    - C’est quoi faire suer ?
  fr: Faire revenir, c’est cuire quelques minutes dans un peu d’huile chaude en remuant, jusqu’à légère coloration. Faire suer, c’est la même chose à feu doux, sans colorer.
  en: To sauté is to cook for a few minutes in a little hot oil, stirring, until lightly coloured. To sweat is the same on low heat, with no colour.

reduce_deglaze:
  questions:
    - Que veut dire déglacer ?
    - What does deglaze mean?
    - Comment déglacer ?
    - How to deglaze
  fr: "Après avoir fait dorer, versez un peu d’eau dans la marmite chaude et grattez les sucs bruns. Laissez réduire à découvert : tout le goût passe dans la sauce."
  en: "After browning, pour a little water into the hot pot and scrape up the brown bits. Let it reduce uncovered: all the flavour goes into the sauce."

bain_marie:
  questions:
    - C’est quoi un bain-marie ?
    - Faire fondre du chocolat
    - How do I melt chocolate?
  fr: Posez un bol sec sur une casserole d’eau frémissante, sans qu’il touche l’eau, et remuez. Cette chaleur douce fait fondre sans brûler.
  en: Set a dry bowl over a pan of simmering water, clear of the water, and stir. The gentle heat melts without burning.

banana_leaf:
  questions:
    - Assouplir les feuilles de bananier
    - Banana leaves crack
    - Soften banana leaves
  fr: "Lavez-les, puis passez-les quelques secondes sur la flamme ou dans l’eau bouillante : elles deviennent souples. Retirez la nervure centrale."
  en: Wash them, then pass them over a flame or through boiling water for a few seconds until pliable. Remove the central rib.

dough_knead:
  questions:
    - Comment pétrir ?
    - How long to knead dough?
    - How to knead
    - Combien de temps pétrir la pâte ?
    - Combien de temps pétrir ?
  fr: Étirez et repliez la pâte environ 10 min, jusqu’à ce qu’elle soit lisse et reprenne sa forme sous le doigt. Résistez à l’envie d’ajouter de la farine.
  en: Stretch and fold the dough for about 10 min, until it is smooth and springs back when pressed. Resist adding more flour.

yeast_activate:
  questions:
    - Activer la levure
    - How do I activate yeast?
    - Is my yeast still good?
    - Is my yeast alive?
    - Ma levure est morte ?
    - Ma levure ne mousse pas
  fr: Délayez-la dans de l’eau tiède, vers 35 °C, avec une pincée de sucre. Si rien ne mousse en 10 min, changez de sachet.
  en: Stir it into lukewarm water, about 35 °C, with a pinch of sugar. If nothing foams within 10 min, use a new packet.

fritter_round:
  questions:
    - Des beignets bien ronds
    - How do I get round puff puff?
    - Des beignets moelleux
  fr: Laissez la pâte, épaisse et collante, doubler de volume. Pressez-la entre le pouce et l’index mouillés, au-dessus d’une huile assez profonde pour que les boules flottent.
  en: Let the thick, sticky batter double in size. Squeeze it between a wet thumb and forefinger into oil deep enough for the balls to float.

chapati_soft:
  questions:
    - How do I make soft chapati?
    - Chapati moelleux
    - My chapatis are hard
    - How do I get my rotis soft?
  fr: Faites une pâte souple à l’eau tiède avec un peu d’huile et laissez-la reposer 30 min. Cuisez vite sur une poêle bien chaude et empilez sous un torchon.
  en: Make a soft dough with warm water and a little oil, knead it and rest it for 30 min. Cook quickly on a hot pan and stack under a cloth.

baghrir_holes:
  questions:
    - Mon baghrir n’a pas de trous
    - No holes in my baghrir
  fr: "La pâte doit être fluide et pleine de bulles : allongez-la d’eau tiède et laissez-la fermenter davantage. Cuisez sur une seule face, dans une poêle chaude."
  en: "The batter must be runny and full of bubbles: thin it with warm water and let it ferment longer. Cook on one side only, in a hot pan."

pastry_seal:
  questions:
    - Les samoussas s’ouvrent
    - My samosas burst
    - Fermer les bricks
    - Seal samosas
    - Les pastels éclatent
    - My meat pies open
    - Les chaussons s’ouvrent
    - They burst open in the oil
    - Sambusa open up in the oil
    - Coller les bords
    - Glue the edges
    - L’œuf s’échappe de ma brik
    - Mes nems éclatent
    - Spring rolls burst
    - Samosas opening in the oil
  fr: Prenez une farce froide et sèche, n’en mettez pas trop et collez les bords avec un peu de farine délayée dans l’eau. Posez la soudure en dessous.
  en: Use a cold, dry filling, don’t overfill, and seal the edges with a paste of flour and water. Start seam side down.

cake_done:
  questions:
    - Savoir si le gâteau est cuit
    - How long to bake a cake?
    - Oven temperature for cake
    - Temps de cuisson d’un gâteau
  fr: Comptez souvent 30 à 45 min à 180 °C. Une lame plantée au centre doit ressortir sèche.
  en: Most take 30 to 45 min at 180 °C. A knife or skewer pushed into the centre should come out clean.

egg_whites:
  questions:
    - Monter les blancs en neige
    - How do I whip egg whites?
  fr: Prenez un bol propre et sec, sans trace de jaune ni de gras. Fouettez doucement, puis plus vite, jusqu’à ce que la mousse forme un bec.
  en: Use a clean, dry bowl with no trace of yolk or grease. Whisk slowly, then faster, until the foam holds a peak.

caramel_make:
  questions:
    - Comment faire un caramel ?
    - How do I make caramel?
    - Pourquoi mon caramel fait du sable ?
  fr: "Chauffez le sucre avec un peu d’eau et quelques gouttes de citron, sans remuer, jusqu’à la couleur voulue. Ne goûtez pas : il brûle gravement."
  en: "Heat the sugar with a little water and a few drops of lemon, without stirring, to the colour you want. Don’t taste it: it burns badly."

yoghurt_make:
  questions:
    - Comment faire du yaourt ?
    - Comment faire du lait caillé ?
    - Homemade yoghurt
    - Yaourt avec du lait en poudre
    - Faire cailler le lait à la maison
  fr: Faites bouillir 1 litre de lait, laissez-le tiédir à 45 °C et mélangez-y 3 cuillerées de yaourt. Gardez au chaud, couvert, 6 à 8 h, puis mettez au frigo.
  en: Boil 1 litre of milk, cool it to 45 °C and stir in 3 spoonfuls of yoghurt. Keep it covered and warm for 6 to 8 h, then refrigerate.

butter_clarify:
  questions:
    - Clarifier le beurre
    - How do I make ghee?
    - Clarify butter
  fr: Faites fondre le beurre à feu très doux 15 à 20 min, écumez, puis versez le gras clair en laissant le dépôt au fond.
  en: Melt the butter on very low heat for 15 to 20 min, skim it, then pour off the clear fat and leave the solids behind.

hibiscus_infuse:
  questions:
    - Combien de temps infuser le bissap ?
    - How long to boil zobo?
    - Laver les fleurs d’hibiscus
    - Bissap trop acide
    - Zobo is too sour
    - Mon bissap est amer
  fr: Rincez les fleurs pour ôter le sable, faites-les bouillir 10 min et laissez infuser 20 min. Si c’est trop acide, allongez d’eau potable avant de sucrer.
  en: Rinse the flowers to remove sand, boil them for 10 min and steep for 20 min. If it is too sour, dilute it with drinking water before sweetening.

tea_foam:
  questions:
    - Faire mousser le thé
    - La mousse de l’ataya
  fr: Rincez d’abord le thé vert à l’eau bouillante pour l’adoucir, et infusez moins longtemps. Pour la mousse, versez de haut, d’un verre à l’autre, plusieurs fois.
  en: Rinse green tea with boiling water first to soften it, and brew it for less time. For foam, pour it from a height, glass to glass, several times.

batch_cook:
  questions:
    - Cuisiner à l’avance pour la semaine
    - Meal prep tips
    - Batch cooking
    - Gagner du temps en cuisine
    - Cook faster on weeknights
    - Save time in the kitchen
  fr: Préparez une grande base de sauce et des légumes secs, puis répartissez en boîtes datées. Gardez 3 jours de repas au frigo et congelez le reste.
  en: Cook a large sauce base and some pulses, then divide them into dated boxes. Keep 3 days of meals in the fridge and freeze the rest.

less_oil:
  questions:
    - Cuisiner avec moins d’huile, comment ?
    - Cooking without oil
    - Mettre moins d’huile de palme
    - Can I use less palm oil?
  fr: Mesurez l’huile à la cuillère, couvrez pour faire fondre les légumes et ajoutez un peu d’eau s’ils accrochent. Préférez le four, la braise ou la vapeur à la friture.
  en: Measure oil with a spoon, cover the pot to soften vegetables and add a splash of water if they catch. Bake, grill or steam instead of frying.
