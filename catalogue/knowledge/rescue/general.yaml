still_hard:
  questions:
    - It came out tough, how can I save it?
    - Pourquoi ça reste dur ?
    - Some pieces won’t soften
    - Still hard after boiling for an hour
    - Les grains sont restés durs
  fr: "Un aliment bouilli ou mijoté qui reste dur manque presque toujours de temps : ajoutez de l’eau chaude, couvrez et vérifiez toutes les 15 min. S’il a durci à la poêle ou au four, il a plutôt trop cuit, et une sauce l’assouplira. Dites-moi de quel aliment il s’agit pour un conseil précis."
  en: "Boiled or stewed food that stays hard nearly always needs more time: add hot water, cover and check every 15 min. If it hardened in the pan or oven, it is more likely overcooked, and a sauce will soften it. Tell me which food it is for exact advice."

raw_inside:
  questions:
    - Brown outside, raw inside
    - Pourquoi c’est cru au milieu ?
    - Brûlé dehors et cru dedans
    - Ça brunit trop vite
    - They are wet inside
    - Carbonisé dehors et ça saigne dedans
    - Encore mou au centre
  fr: "Le feu est trop fort ou les morceaux trop épais. Ne les servez pas ainsi : finissez-les tout de suite au four à 180 °C, ou couverts à feu doux, puis ouvrez le plus gros pour vérifier. Pour les suivants, baissez le feu et faites plus petit."
  en: "The heat is too high or the pieces too thick. Don’t serve them like that: finish them at once in the oven at 180 °C, or covered on low heat, then cut the largest open to check. For the next batch, lower the heat and make them smaller."

fried_greasy:
  questions:
    - Ils sont gorgés d’huile
    - Pourquoi ça boit l’huile ?
    - My fried food is greasy
    - Pour que ça ne boive pas l’huile
  fr: L’huile n’était pas assez chaude, ou la poêle trop pleine. Visez 175 °C et laissez-la remonter en température entre les fournées. Ceux qui sont déjà frits s’améliorent après 5 min au four à 200 °C, sur une grille.
  en: The oil was not hot enough, or the pan was too full. Aim for 175 °C and let it heat up again between batches. Those already fried improve after 5 min on a rack in the oven at 200 °C.

fried_breaks:
  questions:
    - Ils se dispersent dans l’huile
    - They fall apart in the oil
    - Mes makrouts s’effritent
    - Mes croquettes éclatent
    - Potato cakes fall apart
    - They are popping in the oil
  fr: Le mélange est trop humide ou mal tassé, ou l’huile est tiède. Liez avec un peu de farine, serrez bien en chassant l’air et laissez 20 min au frais. Essayez avec une seule pièce, à 175 °C, sans la toucher avant qu’elle dore.
  en: The mixture is too wet or loosely packed, or the oil is lukewarm. Bind it with a little flour, press firmly to push out air and chill for 20 min. Test a single piece at 175 °C, leaving it alone until it browns.

gone_mushy:
  questions:
    - C’est tout pâteux, pourquoi et comment rattraper ?
    - They dissolved into mush
    - Elles ont fondu complètement
  fr: Ce qui a trop cuit ne redevient pas ferme. Égouttez tout de suite et étalez pour chasser la vapeur, ou faites-en une purée, une soupe ou des galettes. La prochaine fois, mettez moins d’eau, remuez peu et vérifiez plus tôt.
  en: Overcooked food will not firm up again. Drain it at once and spread it out to let the steam off, or turn it into a mash, a soup or patties. Next time, use less water, stir little and check sooner.

too_mild:
  questions:
    - Ma sauce n’est pas assez pimentée
    - Not spicy enough
    - Add more heat to my stew
    - Ça manque de piment
  fr: Faites revenir un peu de piment écrasé dans une cuillerée d’huile, ajoutez-le à la sauce et laissez mijoter 5 min. Goûtez avant d’en remettre. Si vous la voulez douce pour certains, servez plutôt le piment à part.
  en: Fry a little crushed chilli in a spoonful of oil, stir it into the sauce and simmer for 5 min. Taste before adding more. If you want it mild for some, serve the chilli on the side instead.

salt_forgotten:
  questions:
    - J’ai oublié de saler
    - I forgot the salt
    - J’ai oublié le sel
    - J’ai oublié de saler le riz
    - I forgot to salt the rice
  fr: Dissolvez le sel dans quelques cuillerées d’eau chaude, arrosez le plat et mélangez doucement. Couvrez 5 min à feu doux. Vous pouvez aussi assaisonner un peu plus la sauce qui l’accompagne.
  en: Dissolve the salt in a few spoonfuls of hot water, sprinkle it over and mix gently. Cover for 5 min on low heat. You can also season the accompanying sauce a little more.

salt_sugar_mixup:
  questions:
    - J’ai confondu le sel et le sucre
    - I put sugar instead of salt
    - Mixed up salt and sugar
  fr: "Retirez ce qui n’a pas encore fondu. Un peu de sucre dans un plat salé se corrige en l’allongeant, avec du sel et un filet de citron. Un dessert salé à la place du sucre ne se rattrape pas : recommencez."
  en: "Scoop out whatever has not dissolved. A little sugar in a savoury dish can be fixed by diluting it and adding salt and a squeeze of lemon. A dessert made with salt for sugar cannot be saved: start again."

too_much_peanut:
  questions:
    - Trop de pâte d’arachide
    - J’ai mis trop d’arachide
  fr: Allongez avec de l’eau chaude et un peu de tomate déjà revenue, puis laissez mijoter 20 min en raclant le fond. Un filet de citron allège le goût. Congelez le surplus de sauce.
  en: Thin it with hot water and a little fried tomato, then simmer for 20 min, scraping the bottom. A squeeze of lemon lightens the taste. Freeze the extra sauce.

too_much_fermented:
  questions:
    - J’ai mis trop de soumbala
    - Too much crayfish in my soup
    - Too much ogiri
    - Trop de guedj
  fr: "Retirez les morceaux visibles, puis allongez avec de l’eau et une base d’oignon et de tomate sans sel. Laissez mijoter 15 min à découvert : l’odeur s’adoucit. Goûtez avant de saler."
  en: Lift out any pieces you can see, then stretch the sauce with water and an unsalted onion and tomato base. Simmer uncovered for 15 min, and the smell mellows. Taste before salting.

too_smoky:
  questions:
    - Everything tastes of smoke
    - Enlever l’odeur de fumée
    - Stew on charcoal without tasting of smoke
    - Le goût de fumée est trop fort
  fr: "Ce goût ne part pas, mais il se dilue : changez de marmite et ajoutez de la base fraîche et un filet de citron. La prochaine fois, prenez du bois bien sec, attendez les braises et gardez le couvercle. Jetez un plat qui sent le pétrole ou le plastique."
  en: "The taste won’t go, but it can be diluted: change pots and add fresh base and a squeeze of lemon. Next time, use very dry wood, wait for embers and keep the lid on. Throw away food that smells of paraffin or plastic."

raw_flour_taste:
  questions:
    - Gravy tastes of raw flour
    - Goût de farine
    - It still tastes raw
    - Spices taste raw
  fr: Il manque de cuisson. Ajoutez un peu d’eau chaude et laissez mijoter encore 10 à 15 min en remuant. La prochaine fois, faites revenir la farine ou les épices dans l’huile avant de mouiller.
  en: It needs more cooking. Add a little hot water and simmer for another 10 to 15 min, stirring. Next time, fry the flour or spices in the oil before adding liquid.

sauce_splatter:
  questions:
    - My stew is splashing
    - It splashes when it boils
    - La sauce tomate saute partout
  fr: "Baissez le feu et posez le couvercle entrouvert : une sauce épaisse projette dès qu’elle bout fort. Prenez une marmite haute et une longue cuillère, et écartez-la du feu avant de remuer."
  en: "Lower the heat and set the lid ajar: a thick sauce spits as soon as it boils hard. Use a deep pot and a long spoon, and move it off the heat before stirring."

sauce_slimy_lost:
  questions:
    - Ça perd le gluant quand je réchauffe
    - Soup stops drawing after reheating
  fr: Une longue ébullition casse le filant. Ne réchauffez que la portion du repas, à découvert, et arrêtez dès qu’elle est brûlante à cœur. Un peu de gombo frais haché, cuit 5 min dedans, le fait revenir.
  en: Long boiling destroys the draw. Reheat only the portion you need, uncovered, and stop once it is piping hot throughout. A little fresh chopped okra, cooked in it for 5 min, brings it back.

potato_trick:
  questions:
    - Does the potato trick work?
    - La pomme de terre absorbe le sel ?
    - Le coup de la patate
  fr: "Pas vraiment : la pomme de terre boit un peu de sauce, mais ce qui reste est presque aussi salé. Allonger avec de l’eau ou des légumes sans sel marche mieux."
  en: "Not really: a potato soaks up a little sauce, but what is left is almost as salty. Diluting with water or unsalted vegetables works better."

spoon_trick:
  questions:
    - Does a spoon in the pot soften them?
    - Put a fork in the pot
    - Une fourchette dans la marmite
    - A nail to soften meat
  fr: Non, un couvert dans la marmite n’attendrit rien, et un clou n’a pas sa place dans un plat. Seuls le temps, le trempage et la cocotte-minute font une vraie différence.
  en: No, cutlery in the pot softens nothing, and a nail has no place in food. Only time, soaking and a pressure cooker make a real difference.

oil_foams:
  questions:
    - Why is my frying oil foaming?
    - L’huile mousse et déborde
  fr: Coupez le feu si elle monte, sortez les aliments et ne déplacez pas la marmite. Elle mousse quand ils sont humides ou trop nombreux, ou quand elle est usée. Remplissez au tiers seulement, et changez une huile foncée ou qui mousse toute seule.
  en: Turn off the heat if it climbs, lift out the food and don’t move the pot. Oil foams when food is wet or crowded, or when it is worn out. Fill the pot only a third, and replace oil that is dark or foams on its own.

butter_burnt:
  questions:
    - Le beurre a noirci dans la poêle
    - My butter burnt
  fr: S’il est noir et âcre, jetez-le, essuyez la poêle et recommencez à feu plus doux. S’il est seulement doré et sent bon, continuez. Pour saisir à feu vif, prenez de l’huile.
  en: If it is black and acrid, throw it out, wipe the pan and start again on lower heat. If it is only golden brown and smells good, carry on. For searing on high heat, use oil.

kitchen_smoke:
  questions:
    - Frire sans déclencher l’alarme
    - Smoke alarm goes off
    - Trop de fumée quand je grille
    - Tout le monde tousse quand ça frit
    - Frying pepper makes us cough
    - Le piment fait tousser
    - Ça fait tousser toute la maison
  fr: Ouvrez la fenêtre et lancez la hotte avant de commencer. Prenez une poêle propre et une huile neuve, baissez le feu, et ajoutez le piment avec la tomate plutôt que seul dans l’huile. Ne couvrez ni ne débranchez jamais le détecteur, et gardez le charbon dehors.
  en: Open the window and start the extractor before you begin. Use a clean pan and fresh oil, lower the heat, and add chilli with the tomato rather than alone in the oil. Never cover or disconnect the alarm, and keep charcoal outdoors.

meat_overcooked:
  questions:
    - Ma viande s’est défaite dans la sauce
    - My chicken is falling apart
    - Meat went mushy
  fr: Sortez les morceaux à l’écumoire, finissez la sauce seule et remettez-les au moment de servir. S’ils sont en miettes, ôtez les os et servez effiloché. Une marinade trop longue à la papaye, à l’ananas ou au citron ramollit aussi la chair.
  en: Lift the pieces out with a slotted spoon, finish the sauce alone and return them to serve. If they are in shreds, remove the bones and serve it pulled. Too long in a papaya, pineapple or lemon marinade also turns the flesh soft.

fish_dry:
  questions:
    - Mon poisson est trop sec
    - My fish is overcooked
    - Keep fish moist
  fr: Nappez-le d’une sauce chaude, ou émiettez-le dedans hors du feu. La prochaine fois, huilez-le, gardez la peau et arrêtez dès que la chair est opaque et se détache.
  en: Spoon a hot sauce over it, or flake it into one off the heat. Next time, oil it, keep the skin on and stop as soon as the flesh is opaque and flakes.

sauce_dark:
  questions:
    - Ma sauce est trop foncée
    - My stew is too dark
  fr: Elle a sans doute trop frit, ou contient beaucoup de concentré ou d’épices brunes. Si elle n’a pas le goût de brûlé, ajoutez de la tomate fraîche et du poivron rouge mixés, puis laissez mijoter 15 min.
  en: It has probably fried too long, or has a lot of paste or brown spices in it. If it does not taste burnt, add blended fresh tomato and red bell pepper, then simmer for 15 min.
