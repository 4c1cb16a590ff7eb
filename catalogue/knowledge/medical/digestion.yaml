ulcer__chilli:
  questions:
    - Ulcère et piment
    - Reflux et piment
    - Gastrite et piment
    - Heartburn and chilli
    - Gastritis and chilli
    - Ulcère et gingembre
    - Reflux et gingembre
    - Gastrite et gingembre
    - Heartburn and ginger
    - Gastritis and ginger
    - Ulcère et épices
    - Reflux et épices
    - Gastrite et épices
    - Heartburn and spices
    - Gastritis and spices
  fr: Le piment et les épices ne causent pas l’ulcère, mais peuvent réveiller la douleur ou les brûlures, tout comme le gingembre concentré. Cuisinez doux et servez le piment à part. Des selles noires ou du sang vomi sont une urgence.
  en: Chilli and spices do not cause ulcers, but they can set off pain or heartburn, as can strong ginger. Cook mild food and serve chilli on the side. Black stools or vomiting blood is an emergency.

ulcer__milk:
  questions:
    - Ulcère et lait
    - Reflux et lait
    - Gastrite et lait
    - Heartburn and milk
    - Gastritis and milk
    - Ulcère et lait caillé
    - Reflux et lait caillé
    - Gastrite et lait caillé
    - Heartburn and yoghurt
    - Gastritis and yoghurt
  fr: "Le lait calme un moment, puis relance l’acidité : il ne soigne rien. Un laitage nature et peu gras peut rester au menu s’il est bien toléré."
  en: "Milk soothes for a while, then stirs up more acid: it cures nothing. Plain, low-fat dairy can stay on the menu if it agrees with you."

ulcer__acid:
  questions:
    - Ulcère et agrumes
    - Reflux et agrumes
    - Gastrite et agrumes
    - Heartburn and citrus
    - Gastritis and citrus
    - Ulcère et tomate
    - Reflux et tomate
    - Gastrite et tomate
    - Heartburn and tomato
    - Gastritis and tomato
    - Ulcère et café
    - Reflux et café
    - Gastrite et café
    - Heartburn and coffee
    - Gastritis and coffee
    - Ulcère et bissap
    - Reflux et bissap
    - Gastrite et bissap
    - Heartburn and hibiscus
    - Gastritis and hibiscus
  fr: Les agrumes, la tomate, l’oseille, le bissap et le café aggravent les brûlures chez certains, pas chez tous. Prenez-en peu, au cours d’un repas, et n’écartez que ce qui vous fait mal. En cas de reflux, dînez 3 h avant de vous coucher.
  en: Citrus, tomato, sorrel, hibiscus and coffee worsen the burning for some people, but not all. Have a little, with a meal, and cut out only what hurts. With reflux, eat 3 h before lying down.

diarrhoea__rehydration:
  questions:
    - Diarrhée et réhydratation
    - Gastro et réhydratation
    - Diarrhoea and rehydration
    - Diarrhea and rehydration
    - Diarrhée et SRO
    - Gastro et SRO
    - Diarrhoea and ORS
    - Diarrhea and ORS
    - ORS solution
    - ORS at home
    - Homemade ORS
    - SRO
    - Solution de réhydratation
    - Oral rehydration
  fr: Le mieux est un sachet de réhydratation, dilué comme l’indique la notice. À défaut, dissolvez 6 cuillères à café rases de sucre et une demi-cuillère à café rase de sel dans 1 litre d’eau potable, à boire par gorgées dans la journée. Un bébé touché, une somnolence ou l’absence d’urine demandent des soins urgents.
  en: A rehydration sachet, mixed as the packet says, is best. Failing that, dissolve 6 level teaspoons of sugar and half a level teaspoon of salt in 1 litre of safe water, and sip it the same day. A baby affected, drowsiness or passing no urine needs urgent care.

diarrhoea__foods:
  questions:
    - Diarrhée et lait
    - Gastro et lait
    - Diarrhoea and milk
    - Diarrhea and milk
    - Diarrhée et yaourt
    - Gastro et yaourt
    - Diarrhoea and yoghurt
    - Diarrhea and yoghurt
    - Diarrhée et banane
    - Gastro et banane
    - Diarrhoea and banana
    - Diarrhea and banana
    - Diarrhée et riz
    - Gastro et riz
    - Diarrhoea and rice
    - Diarrhea and rice
    - Diarrhée et jus
    - Diarrhoea and juice
  fr: "Remangez dès que l’appétit revient : riz, banane, soupe et yaourt nature passent en général bien. Continuez le lait maternel ou infantile, et évitez les jus, les sodas et la friture. L’eau de riz ne remplace pas la solution de réhydratation ; du sang, de la fièvre ou un jeune enfant touché demandent une consultation rapide."
  en: "Eat again as soon as appetite returns: rice, banana, soup and plain yoghurt usually go down well. Carry on with breast milk or formula, and avoid juice, fizzy drinks and fried food. Rice water does not replace rehydration solution; blood, fever or a young child affected calls for prompt care."

bowel__beans:
  questions:
    - Côlon irritable et haricots
    - Côlon et haricots
    - IBS and beans
    - Côlon irritable et pois chiches
    - Côlon et pois chiches
    - IBS and chickpeas
    - Côlon irritable et lentilles
    - Côlon et lentilles
    - IBS and lentils
  fr: Les légumes secs ballonnent souvent, mais une petite portion passe parfois bien. Ceux en conserve, bien rincés, sont les plus doux. Sinon, faites-les tremper, jetez l’eau et cuisez-les jusqu’à ce qu’ils soient fondants.
  en: Pulses often cause bloating, but a small portion may be fine. Tinned ones, well rinsed, are the gentlest. Otherwise soak them, discard the water and cook them until very soft.

indigestion:
  questions:
    - Des ballonnements
    - Indigestion
    - Upset stomach
  fr: Mangez lentement, en plus petites quantités, et limitez la friture et les boissons gazeuses. De l’eau et une marche après le repas aident souvent. Une gêne qui dure, une forte douleur ou un amaigrissement demandent une consultation.
  en: Eat slowly, in smaller amounts, and limit fried food and fizzy drinks. Water and a walk after the meal often help. Lasting discomfort, severe pain or weight loss needs a check-up.

lactose_intolerance:
  questions:
    - Intolérance au lactose
    - Lactose intolerant
    - Je digère mal le lait
  fr: "Le yaourt, le lait caillé et les fromages à pâte dure passent souvent mieux que le lait, surtout en petite quantité au cours d’un repas. Les laits en poudre, concentré ou de chèvre contiennent aussi du lactose. Une allergie au lait est différente : elle exclut tous les laitages."
  en: "Yoghurt, soured milk and hard cheese often go down better than milk, above all in small amounts with a meal. Powdered, tinned and goat’s milk contain lactose too. A milk allergy is different: it rules out all dairy."

gallbladder:
  questions:
    - Gallstones
    - Gallbladder
    - Gallbladder surgery
    - La vésicule
    - Calculs biliaires
  fr: "Les repas gras déclenchent souvent la douleur : mangez peu à la fois, avec peu d’huile et sans friture. Après l’opération, on revient peu à peu à une alimentation normale. Une forte douleur, de la fièvre ou des yeux jaunes demandent des soins urgents."
  en: "Fatty meals often bring on the pain: eat small meals with little oil and nothing fried. After surgery, most people return gradually to a normal diet. Severe pain, fever or yellow eyes needs urgent care."

coeliac__grains:
  questions:
    - Maladie cœliaque et avoine
    - Cœliaque et avoine
    - Maladie cœliaque et orge
    - Cœliaque et orge
    - Maladie cœliaque et frik
    - Cœliaque et frik
    - Maladie cœliaque et boulgour
    - Cœliaque et boulgour
  fr: "L’orge, le frik et le boulgour contiennent du gluten et sont exclus. L’avoine est souvent contaminée par le blé : seule celle étiquetée sans gluten convient, et quelques personnes ne la tolèrent pas."
  en: "Barley, freekeh and bulgur contain gluten and are ruled out. Oats are often contaminated with wheat: only those labelled gluten-free will do, and a few people cannot tolerate even those."

coeliac__utensils:
  questions:
    - Maladie cœliaque et ustensiles
    - Cœliaque et ustensiles
    - Coeliac and utensils
    - Maladie cœliaque et cuillères
    - Cœliaque et cuillères
    - Maladie cœliaque et couscoussier
    - Cœliaque et couscoussier
    - Coeliac and toaster
    - Maladie cœliaque et marmite
    - Cœliaque et marmite
    - Maladie cœliaque et contamination
    - Cœliaque et contamination
  fr: "Des traces suffisent à nuire, mais un lavage soigneux convient pour les marmites et les couverts. Réservez à la personne ce qui se nettoie mal : tamis, panier du couscoussier, ustensiles en bois, grille-pain. Ne partagez ni l’huile de friture ni l’eau de cuisson."
  en: "Traces are enough to do harm, but careful washing is fine for pots and cutlery. Keep separate whatever is hard to clean: sieves, steamer baskets, wooden utensils, the toaster. Share neither frying oil nor cooking water."

allergy__peanut:
  questions:
    - Allergie et arachide
    - Allergique et arachide
    - Allergy and peanuts
    - Allergie et huile d’arachide
    - Allergique et huile d’arachide
    - Allergy and groundnut oil
  fr: "Évitez l’arachide sous toutes ses formes, y compris l’huile, surtout artisanale : la cuisson ne supprime pas le risque. Elle se cache dans le kankankan, le kuli-kuli, le ndolé, bien des sauces et les fritures de rue. Un visage qui gonfle ou une gêne à respirer impose d’appeler les secours."
  en: "Avoid peanut in every form, including the oil, above all unrefined: cooking does not remove the risk. It hides in suya spice, kuli-kuli, ndolé, many soups and street fried food. If a face swells or breathing is hard, call emergency services."

allergy__seeds:
  questions:
    - Allergie et égousi
    - Allergique et égousi
    - Allergy and egusi
    - Allergie et sésame
    - Allergique et sésame
    - Allergy and sesame
    - Allergie et noix de coco
    - Allergique et noix de coco
    - Allergy and coconut
    - Egusi with a peanut allergy
    - Égousi et allergie à l’arachide
    - Egusi with a nut allergy
    - Coconut with a nut allergy
  fr: "Les graines, comme l’égousi ou le sésame, et la noix de coco sont distinctes de l’arachide et des fruits à coque, mais chacune peut donner sa propre allergie. Elles passent souvent dans le même moulin que l’arachide. Ne faites pas l’essai à la maison : demandez à l’allergologue."
  en: "Coconut and seeds such as egusi or sesame are distinct from peanuts and tree nuts, but each can cause its own allergy. They often go through the same mill as peanuts. Don’t test them at home: ask the allergy clinic."

allergy__nuts:
  questions:
    - Allergie et fruits à coque
    - Allergique et fruits à coque
    - Allergy and nuts
    - Allergie et huile d’argan
    - Allergique et huile d’argan
    - Allergy and argan oil
    - Allergie et ogbono
    - Allergique et ogbono
    - Allergy and ogbono
    - Allergie et akpi
    - Allergique et akpi
    - Allergy and njangsa
    - Allergie et karité
    - Allergique et karité
    - Allergy and shea butter
  fr: Évitez les amandes, les noix de cajou et les autres fruits à coque, fréquents dans les pâtisseries et les tajines. Par précaution, comptez aussi l’argan, le karité, l’akpi et l’ogbono, tirés d’amandes d’arbres. Un visage qui gonfle ou une gêne à respirer impose d’appeler les secours.
  en: Avoid almonds, cashews and other tree nuts, which are common in pastries and tagines. As a precaution, also count argan, shea, njangsa and ogbono, which come from tree kernels. If a face swells or breathing is hard, call emergency services.

allergy__shellfish:
  questions:
    - Allergie et crevettes
    - Allergique et crevettes
    - Allergy and prawns
    - Allergie et fruits de mer
    - Allergique et fruits de mer
    - Allergy and shellfish
    - Allergie et poudre de crevettes
    - Allergique et poudre de crevettes
    - Allergy and crayfish
    - Allergic and crayfish
    - Allergie et chenilles
    - Allergique et chenilles
    - Allergy and insects
  fr: Évitez aussi la poudre de crevettes, le shito, le yet et certains cubes, même cuits. Les escargots, les chenilles et les insectes peuvent provoquer la même réaction. Un visage qui gonfle ou une gêne à respirer impose d’appeler les secours.
  en: Also avoid ground crayfish, shito, yet and some stock cubes, even cooked. Snails, caterpillars and insects can cause the same reaction. If a face swells or breathing is hard, call emergency services.

allergy__milk:
  questions:
    - Allergie et lait
    - Allergique et lait
    - Allergy and milk
    - Allergie et lait de chèvre
    - Allergique et lait de chèvre
    - Allergy and goat milk
  fr: "Une allergie au lait exclut aussi le yaourt, le beurre, le fromage et le lait sans lactose. Les laits de chèvre et de brebis provoquent le plus souvent la même réaction. Pour un bébé, le médecin choisit le lait de remplacement : une boisson végétale ne suffit pas."
  en: "A milk allergy also rules out yoghurt, butter, cheese and lactose-free milk. Goat’s and sheep’s milk usually cause the same reaction. For a baby, the doctor chooses the replacement formula: a plant drink is not enough."

allergy__eggs:
  questions:
    - Allergie et œufs
    - Allergique et œufs
    - Allergy and eggs
  fr: L’œuf se cache dans la mayonnaise, les gâteaux, les panures, les dorures et certaines pâtes. Certaines personnes le tolèrent très cuit dans un gâteau, mais cela ne s’essaie que sur avis de l’allergologue.
  en: Egg hides in mayonnaise, cakes, coatings, glazes and some pasta. Some people tolerate it well baked in a cake, but try that only on the allergy clinic’s advice.
