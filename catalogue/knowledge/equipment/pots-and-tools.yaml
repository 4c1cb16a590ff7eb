pot_material:
  questions:
    - Fonte ou alu ?
    - Cast iron or aluminium pot?
    - Inox ou aluminium ?
    - Stainless steel or non stick?
  fr: La fonte dure une vie et mijote le mieux, mais elle est lourde. L’inox à fond épais sert à tout et ne craint pas l’acidité. L’aluminium est léger et bon marché, mais réagit aux sauces acides ; l’antiadhésif s’use en quelques années.
  en: Cast iron lasts a lifetime and simmers best, but it is heavy. Heavy-based stainless steel does everything and does not mind acid. Aluminium is light and cheap but reacts with acidic sauces; non-stick wears out in a few years.

stainless_pan:
  questions:
    - Food sticks to my stainless steel pan
    - La poêle en inox accroche
    - Comment utiliser une poêle en inox ?
  fr: "Chauffez-la 2 min à vide, à feu moyen, puis ajoutez l’huile et des aliments bien secs. N’y touchez pas : ils se décollent seuls une fois dorés."
  en: "Heat it empty on medium for 2 min, then add the oil and well-dried food. Leave the food alone: it releases by itself once browned."

pot_soot:
  questions:
    - Get the black off my pot
    - Éviter que la marmite noircisse au feu de bois
    - Soot on my pots
    - Enlever la suie
    - Ma marmite est toute noire
  fr: "Frottez l’extérieur avec de la cendre humide ou du bicarbonate, en portant des gants. Avant le prochain feu, enduisez-le de savon : la suie partira au rinçage. Si le noir est à l’intérieur, faites-y bouillir de l’eau et du bicarbonate 10 min."
  en: Scrub the outside with damp ash or bicarbonate of soda, wearing gloves. Before the next fire, smear it with soap and the soot will rinse off. If the black is inside, boil water and bicarbonate in it for 10 min.

ovenproof:
  questions:
    - Can the pot go in the oven?
    - Can pyrex go in the oven?
    - Un plat en verre au four
  fr: "Le four accepte la fonte, l’inox, la terre cuite et le verre à four, sans poignée en plastique ni en bois. Vérifiez le symbole sous le fond. Le verre et la terre cassent au choc thermique : ne les posez pas chauds sur une surface froide ou mouillée."
  en: The oven takes cast iron, stainless steel, clay and ovenproof glass, with no plastic or wooden handles. Check the symbol on the base. Glass and clay crack with sudden temperature changes, so don’t set them hot on a cold or wet surface.

clay_cracked:
  questions:
    - Mon tajine est fissuré
    - My clay pot has a crack
    - Mon tajine est fêlé
    - My tagine cracked
    - Marmite en terre fêlée
  fr: "Remplissez le plat d’eau et attendez 1 h. S’il suinte ou si la fente le traverse, ne le chauffez plus : il peut céder plein de sauce brûlante. Ne cuisinez pas non plus dans un vernis qui s’écaille."
  en: "Fill the pot with water and wait 1 h. If it seeps or the crack goes right through, don’t heat it again: it may give way full of scalding sauce. Don’t cook on a flaking glaze either."

tagine_hob:
  questions:
    - Tajine sur plaque induction
    - Tagine on a gas hob
    - Tajine sur le gaz
    - Faut-il un diffuseur ?
    - Tagine on an electric hob
  fr: Posez le plat en terre sur un diffuseur, ou sur un disque adaptateur pour l’induction. Démarrez à feu très doux, jamais à vide, et n’y versez pas d’eau froide quand il est chaud.
  en: Stand the clay pot on a heat diffuser, or on an adapter plate for induction. Start on very low heat, never empty, and don’t pour cold water into it while it is hot.

clay_clean:
  questions:
    - Laver un tajine en terre
    - Clean a clay pot
    - Tajine au lave-vaisselle
    - How do I clean a jebena?
  fr: Lavez la poterie refroidie à la main, à l’eau chaude, avec un peu de bicarbonate. Évitez savon et lave-vaisselle si elle n’est pas vernie, car elle en prend le goût. Séchez-la complètement et rangez-la ouverte.
  en: Wash the cooled pot by hand in hot water with a little bicarbonate of soda. Avoid soap and the dishwasher if it is unglazed, as it takes up the taste. Dry it completely and store it open.

mortar_use:
  questions:
    - Comment piler l’ail ?
    - How do I use a mortar?
    - Piler les épices au mortier
    - How do I use an asanka?
  fr: Posez le mortier sur un torchon plié et ne le remplissez qu’au tiers. Pilez d’abord les épices sèches, puis l’ail et le gingembre avec une pincée de gros sel, et enfin ce qui est juteux.
  en: Stand the mortar on a folded cloth and fill it only a third. Pound dry spices first, then garlic and ginger with a pinch of coarse salt, and anything juicy last.

thermometer_use:
  questions:
    - How do I use a meat thermometer?
    - Comment utiliser un thermomètre ?
    - Où piquer la sonde ?
  fr: Piquez la sonde au plus épais, sans toucher l’os ni le plat, et attendez que le chiffre se fixe. Visez 74 °C pour la volaille et les restes, 71 °C pour la viande hachée et 63 °C pour le poisson. Lavez-la après chaque mesure.
  en: Push the probe into the thickest part, clear of bone and the dish, and wait for the reading to settle. Aim for 74 °C for poultry and leftovers, 71 °C for mince and 63 °C for fish. Wash it after each reading.

no_rolling_pin:
  questions:
    - I have no rolling pin
    - Je n’ai pas de rouleau
    - Remplacer le rouleau à pâtisserie
  fr: Une bouteille lisse, propre et farinée fait très bien l’affaire. Pour de petits disques, écrasez chaque boule sous une assiette plate.
  en: A smooth, clean, floured bottle does the job well. For small rounds, press each ball under a flat plate.

no_cake_tin:
  questions:
    - Je n’ai pas de moule à gâteau
    - I have no cake tin
    - I have no cake pan
  fr: Prenez une casserole tout en métal ou un plat à four, graissé et fariné, rempli aux deux tiers au plus. S’il est plus large que le moule prévu, vérifiez la cuisson 10 min plus tôt.
  en: Use an all-metal saucepan or an oven dish, greased, floured and no more than two-thirds full. If it is wider than the tin called for, check 10 min early.

no_baking_paper:
  questions:
    - I have no baking paper
    - Pas de papier sulfurisé
    - Remplacer le papier cuisson
    - No parchment paper
    - Pas de papier cuisson
  fr: Graissez le moule ou la plaque, puis farinez et tapotez pour ôter l’excédent. Du papier aluminium huilé convient aussi. N’utilisez ni journal, ni papier d’imprimante, ni plastique.
  en: Grease the tin or tray, then dust it with flour and tap out the excess. Oiled foil works too. Don’t use newspaper, printer paper or plastic.

no_mixer:
  questions:
    - Je n’ai pas de fouet
    - I have no whisk
    - Sans batteur électrique
    - Mix a cake by hand
  fr: Deux fourchettes tenues ensemble remplacent le fouet, et une cuillère en bois suffit pour un gâteau. Prenez un grand bol et du beurre bien mou, et comptez environ 3 fois plus de temps qu’au batteur.
  en: Two forks held together stand in for a whisk, and a wooden spoon is enough for a cake. Use a large bowl and very soft butter, and allow about 3 times as long as with a mixer.

no_sieve:
  questions:
    - Je n’ai pas de passoire
    - I have no sieve
    - Sans tamis
    - I have no strainer
  fr: Pour un liquide, filtrez à travers un linge fin, propre et ébouillanté. Pour aérer une farine, un coup de fouet suffit. Pour égoutter, sortez les aliments à l’écumoire.
  en: For a liquid, strain through a thin, clean, scalded cloth. To loosen flour, a quick whisk is enough. To drain food, lift it out with a slotted spoon.

no_lid:
  questions:
    - Ma marmite n’a pas de couvercle
    - Le couvercle ferme mal
    - I have no lid for my pot
    - My pot lid is loose
  fr: Couvrez avec une double feuille d’aluminium bien pincée, un plateau en métal ou une poêle. Sous un couvercle qui ferme mal, la même feuille retient la vapeur.
  en: Cover the pot with a double sheet of tightly crimped foil, a metal tray or a frying pan. Under a loose lid, the same foil holds the steam in.

stirring_stick:
  questions:
    - Mon bâton à tourner s’est cassé
    - I have no turning stick
    - Hold the pot steady
    - La marmite bouge quand je tourne
  fr: Une spatule en bois solide, ou un rouleau fin, remplace le bâton. Pour tourner une pâte ferme, posez la marmite hors du feu sur un torchon humide et tenez l’anse avec un linge sec.
  en: A sturdy wooden spatula or a thin rolling pin stands in for the stick. To turn a stiff dough, set the pot off the heat on a damp cloth and hold the handle with a dry one.

containers_clean:
  questions:
    - My plastic containers smell
    - Stain on my tupperware
    - Boîte en plastique tachée
    - My flask smells
    - Odeur dans le thermos
    - Enlever l’odeur des boîtes en plastique
  fr: Lavez à l’eau chaude et au liquide vaisselle, joint compris, puis laissez une nuit avec de l’eau et 1 cuillère de bicarbonate. Séchez ouvert, au soleil, qui pâlit aussi les taches orange. Le verre ne garde ni odeur ni couleur.
  en: Wash in hot water and washing-up liquid, seal included, then leave overnight with water and 1 spoonful of bicarbonate of soda. Dry it open in the sun, which also fades orange stains. Glass holds neither smell nor colour.

sink_blocked:
  questions:
    - My sink is blocked
    - Mon évier est bouché
    - Sink blocked with grease
  fr: Versez du liquide vaisselle et de l’eau très chaude, puis utilisez une ventouse. Sinon, videz le siphon au-dessus d’un seau. Ne faites rien de cela après un déboucheur chimique, qui peut gicler et brûler.
  en: Pour in washing-up liquid and very hot water, then use a plunger. Failing that, empty the trap over a bucket. Do none of this after a chemical unblocker, which can splash and burn.

pot_new:
  questions:
    - Préparer une marmite neuve
    - Ma poêle est neuve
    - Before using a new pot
  fr: Pour l’inox, l’aluminium, l’émail ou l’antiadhésif, lavez à l’eau chaude savonneuse, puis faites-y bouillir une eau que vous jetez. La fonte brute et la terre cuite doivent en plus être huilées et chauffées avant le premier plat.
  en: For stainless steel, aluminium, enamel or non-stick, wash it in hot soapy water, then boil some water in it and pour that away. Bare cast iron and clay must also be oiled and heated before the first meal.

pot_shine:
  questions:
    - Faire briller mes marmites
    - How do I make my pots shine?
  fr: Frottez l’inox avec une pâte de bicarbonate, et l’aluminium avec du citron et du savon. Rincez bien et essuyez aussitôt. N’employez rien d’abrasif sur un revêtement antiadhésif.
  en: Rub stainless steel with a paste of bicarbonate of soda, and aluminium with lemon and soap. Rinse well and dry at once. Use nothing abrasive on a non-stick coating.

knife_care:
  questions:
    - My knife is rusty
    - Entretenir un couteau
  fr: Posez la lame à plat et frottez-la avec une pâte de bicarbonate, du dos vers le tranchant. Ensuite, lavez-la à la main et essuyez-la après chaque usage ; un voile d’huile protège l’acier qui rouille.
  en: Lay the blade flat and rub it with a paste of bicarbonate of soda, from the spine towards the edge. From then on, wash it by hand and dry it after each use; a film of oil protects steel that rusts.

tagine_alternative:
  questions:
    - Je n’ai pas de plat à tajine
    - Faire un tajine dans une cocotte
    - I don’t have a tagine pot
    - Cook a tagine in an ordinary pot
  fr: Une cocotte ou une marmite à fond épais convient. Couvrez bien, cuisez à feu doux et ajoutez un peu d’eau si la sauce réduit trop vite.
  en: A casserole or any heavy pot will do. Cover it well, cook on low heat and add a little water if the sauce reduces too fast.
