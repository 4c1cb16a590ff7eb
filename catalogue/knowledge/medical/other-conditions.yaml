kidney__potassium:
  questions:
    - Insuffisance rénale et potassium
    - Reins et potassium
    - Dialyse et potassium
    - Kidneys and potassium
    - Dialysis and potassium
    - Insuffisance rénale et plantain
    - Reins et plantain
    - Dialyse et plantain
    - Kidneys and plantain
    - Dialysis and plantain
    - Insuffisance rénale et banane
    - Reins et banane
    - Dialyse et banane
    - Kidneys and banana
    - Dialysis and banana
    - Insuffisance rénale et igname
    - Reins et igname
    - Dialyse et igname
    - Kidneys and yam
    - Dialysis and yam
    - Insuffisance rénale et pomme de terre
    - Reins et pomme de terre
    - Dialyse et pomme de terre
    - Kidneys and potato
    - Dialysis and potato
    - Insuffisance rénale et fruits
    - Reins et fruits
    - Dialyse et fruits
    - Kidneys and fruit
    - Dialysis and fruit
    - Limiter le potassium
    - Le néphrologue parle de potassium
    - Kidneys and beans
    - Reins et haricots
  fr: Plantain, banane, tubercules, avocat, orange, haricots et feuilles vertes sont riches en potassium ; seules vos analyses disent s’il faut les limiter. Éplucher, couper petit, bouillir à grande eau et jeter l’eau en retire une partie. La carambole est à exclure.
  en: Plantain, banana, tubers, avocado, oranges, beans and leafy greens are high in potassium; only your blood tests say whether to limit them. Peeling, cutting small, boiling in plenty of water and draining removes some. Avoid star fruit altogether.

kidney__potash:
  questions:
    - Insuffisance rénale et potasse
    - Reins et potasse
    - Dialyse et potasse
    - Kidneys and potash
    - Dialysis and potash
    - Insuffisance rénale et sel
    - Reins et sel
    - Dialyse et sel
    - Kidneys and salt
    - Dialysis and salt
    - Insuffisance rénale et cube
    - Reins et cube
    - Dialyse et cube
    - Kidneys and stock cubes
    - Dialysis and stock cubes
  fr: Avec des reins malades, on évite la potasse de cuisine et les sels de régime, chargés de sodium ou de potassium. On limite aussi le sel et les cubes. Parfumez à l’oignon, à l’ail et aux herbes.
  en: With kidney disease, avoid cooking potash and salt substitutes, which are loaded with sodium or potassium. Limit salt and stock cubes too. Season with onion, garlic and herbs.

kidney_stones:
  questions:
    - Calculs rénaux
    - Calculs aux reins
    - Colique néphrétique
    - Kidney stones
  fr: Le plus utile est de boire beaucoup d’eau et de manger moins salé. Selon le type de calcul, on limite les épinards, les blettes, l’oseille, les sodas et l’excès de viande. Ne supprimez pas le calcium des repas.
  en: Drinking plenty of water and eating less salt help most. Depending on the kind of stone, limit spinach, chard, sorrel, fizzy drinks and large amounts of meat. Don’t cut calcium out of your meals.

gout__vegetables:
  questions:
    - Goutte et haricots
    - Acide urique et haricots
    - Uric acid and beans
    - Gout and beans
    - Goutte et pois chiches
    - Acide urique et pois chiches
    - Uric acid and chickpeas
    - Gout and chickpeas
    - Goutte et tomate
    - Acide urique et tomate
    - Uric acid and tomato
    - Gout and tomato
    - Goutte et épinards
    - Acide urique et épinards
    - Uric acid and spinach
    - Gout and spinach
  fr: "Les légumes et les légumes secs restent en général permis : ils pèsent bien moins sur la goutte que la bière, les abats et les boissons sucrées. N’en écartez un que s’il déclenche vos crises à chaque fois."
  en: "Vegetables and pulses are generally fine: they matter far less for gout than beer, offal and sweet drinks. Cut one out only if it brings on an attack every time."

gout__meat:
  questions:
    - Goutte et viande
    - Acide urique et viande
    - Uric acid and meat
    - Gout and meat
    - Goutte et viande rouge
    - Acide urique et viande rouge
    - Uric acid and red meat
    - Gout and red meat
    - Goutte et abats
    - Acide urique et abats
    - Uric acid and offal
    - Gout and offal
    - Goutte et poisson
    - Acide urique et poisson
    - Uric acid and fish
    - Gout and fish
  fr: Les abats, le gibier, les fruits de mer, les sardines et les anchois font le plus monter l’acide urique. On limite aussi la viande rouge et les bouillons concentrés.
  en: Offal, game, shellfish, sardines and anchovies raise uric acid the most. Limit red meat and rich broths too.
  options:
    - fr: Une portion modérée de poulet passe mieux.
      en: A moderate portion of chicken is a better choice.
    - fr: Les œufs conviennent bien.
      en: Eggs suit well.

anaemia__tea:
  questions:
    - Anémie et thé
    - Fer et thé
    - Anaemia and tea
    - Iron and tea
    - Anémie et café
    - Fer et café
    - Anaemia and coffee
    - Iron and coffee
  fr: "Le thé et le café freinent l’absorption du fer : buvez-les 1 à 2 h avant ou après le repas. Un fruit riche en vitamine C, comme l’orange ou la goyave, l’améliore au contraire."
  en: "Tea and coffee reduce iron absorption: drink them 1 to 2 h before or after a meal. Fruit rich in vitamin C, such as orange or guava, improves it instead."

sickle_cell__iron:
  questions:
    - Drépanocytose et fer
    - Drépanocytaire et fer
    - Sickle cell and iron
    - Drépanocytose et anémie
    - Drépanocytaire et anémie
    - Sickle cell and anaemia
  fr: "Ne donnez pas de fer sans prescription : l’anémie de la drépanocytose ne vient en général pas d’un manque de fer, et les transfusions peuvent en apporter trop. Les aliments ordinaires restent permis."
  en: "Give no iron unless prescribed: the anaemia of sickle cell is not usually due to a lack of iron, and transfusions can bring too much. Ordinary foods are still fine."

medication__blood_thinners:
  questions:
    - Sintrom
    - Blood thinners
    - Vitamine K
    - Anticoagulant et légumes-feuilles
    - Anticoagulant et légumes
    - Warfarin and leafy greens
    - Warfarin and vegetables
  fr: Avec la warfarine ou le Sintrom, les feuilles vertes ne sont pas interdites, mais leur quantité doit rester régulière, car leur vitamine K agit sur le traitement. Demandez avis avant de changer d’alimentation, et avant toute tisane ou tout extrait de gingembre, d’ail ou de curcuma.
  en: With warfarin or Sintrom, leafy greens are not forbidden, but keep the amount steady, as their vitamin K affects the treatment. Ask before changing your diet, and before any herbal tea or extract of ginger, garlic or turmeric.

medication__grapefruit:
  questions:
    - Médicaments et pamplemousse
    - Medication and grapefruit
    - Medicine and grapefruit
    - Statines
  fr: Le pamplemousse, le pomelo et l’orange amère renforcent certains médicaments, dont des statines et des traitements de la tension. Les oranges douces et les mandarines n’ont pas cet effet. Lisez la notice ou demandez au pharmacien.
  en: Grapefruit, pomelo and bitter orange strengthen some medicines, including certain statins and blood pressure tablets. Sweet oranges and mandarins do not have that effect. Read the leaflet or ask the pharmacist.

obesity__starch:
  questions:
    - Obésité et riz
    - Maigrir et riz
    - Obésité et manioc
    - Maigrir et manioc
    - Weight loss and swallow
    - Obésité et pain
    - Maigrir et pain
    - Obésité et gari
    - Maigrir et gari
    - Obésité et attiéké
    - Maigrir et attiéké
  fr: "Inutile de supprimer les féculents : ramenez-les à un quart de l’assiette, un seul par repas, et doublez les légumes. L’huile de la sauce et les boissons sucrées comptent souvent autant."
  en: "There is no need to cut out starch: bring it down to a quarter of the plate, one kind a meal, and double the vegetables. The oil in the stew and sweet drinks often count as much."

obesity__remedies:
  questions:
    - Obésité et citron
    - Maigrir et citron
    - Obésité et gingembre
    - Maigrir et gingembre
    - Obésité et thé
    - Maigrir et thé
    - Obésité et tisane
    - Maigrir et tisane
    - Obésité et vinaigre
    - Maigrir et vinaigre
  fr: Aucune boisson ni épice ne fait fondre la graisse. Elles aident seulement si elles remplacent une boisson sucrée. Évitez les tisanes minceur, qui contiennent souvent des laxatifs.
  en: No drink or spice melts fat. They help only if they replace a sweet drink. Avoid slimming teas, which often contain laxatives.

weak_immunity__raw_food:
  questions:
    - Cancer et crudités
    - Chimio et crudités
    - VIH et crudités
    - Cancer and salad
    - Chemo and salad
    - HIV and salad
    - Cancer et œufs
    - Chimio et œufs
    - VIH et œufs
    - Chemo and eggs
    - HIV and eggs
    - Cancer et jus
    - Chimio et jus
    - VIH et jus
    - Chemo and juice
    - HIV and juice
    - Cancer et aliments crus
    - Chimio et aliments crus
    - VIH et aliments crus
    - Chemo and raw food
    - HIV and raw food
  fr: Quand les défenses sont basses, on évite les œufs, la viande, le poisson et le lait crus, ainsi que les jus et salades vendus dans la rue. À la maison, lavez les fruits et les légumes à l’eau potable, puis épluchez-les ou cuisez-les.
  en: When immunity is low, avoid raw eggs, meat, fish and milk, and juices and salads sold in the street. At home, wash fruit and vegetables in safe water, then peel or cook them.

weak_immunity__taste:
  questions:
    - Chimio et goût
    - Cancer et goût
    - Chemo and taste
    - Chimiothérapie et goût
    - Chemotherapy and taste
  fr: Essayez des plats tièdes ou frais, en petites portions, avec des couverts qui ne sont pas en métal. Les herbes, le gingembre ou le citron masquent le mauvais goût, sauf si la bouche est irritée. Signalez toute perte de poids à l’équipe soignante.
  en: Try warm or cool food in small portions, with cutlery that is not metal. Herbs, ginger or lemon mask the bad taste, unless the mouth is sore. Tell the care team about any weight loss.

underweight:
  questions:
    - Prendre du poids
    - Pour grossir
    - Il est maigre
    - Gain weight
    - Add weight
    - Underweight
    - Malnutrition
    - Qu’elle prenne du poids
  fr: Proposez trois repas et deux ou trois collations, enrichis d’un peu d’huile, d’avocat ou de légumes secs. Évitez les sirops et comprimés pour grossir. Un amaigrissement inexpliqué, ou un enfant qui ne grossit pas, demande une consultation rapide.
  en: Offer three meals and two or three snacks, enriched with a little oil, avocado or pulses. Avoid weight-gain syrups and pills. Unexplained weight loss, or a child who is not gaining, needs a prompt check-up.
  options:
    - fr: La pâte d’arachide enrichit bien une bouillie.
      en: Peanut butter enriches porridge well.
    - fr: Un œuf bien cuit est un bon ajout.
      en: A well-cooked egg is a good addition.

baby__weight:
  questions:
    - Bébé ne prend pas de poids
    - Faire prendre du poids à bébé
    - Faire grossir bébé
    - Help a baby gain weight
    - Help a baby add weight
    - An underweight baby
  fr: Faites d’abord peser le bébé au centre de santé. Avant 6 mois, seules des tétées plus fréquentes conviennent. Ensuite, donnez des bouillies épaisses, enrichies d’un peu d’huile, d’avocat ou de haricots écrasés, en plus du lait.
  en: First have the baby weighed at the clinic. Before 6 months, only more frequent milk feeds are suitable. After that, give thick porridge enriched with a little oil, avocado or mashed beans, alongside milk.

poor_appetite:
  questions:
    - Pas d’appétit
    - Perte d’appétit
    - Poor appetite
    - Lost her appetite
    - Alzheimer
    - Dementia
  fr: Servez de petites portions des plats préférés, souvent et en compagnie, et faites boire entre les repas. Enrichissez soupes et bouillies d’un peu d’huile. Une fièvre, une perte de poids ou un refus de boire demandent une consultation rapide.
  en: Serve small portions of favourite dishes, often and in company, and offer drinks between meals. Enrich soups and porridge with a little oil. Fever, weight loss or refusing to drink needs prompt care.

older_adult:
  questions:
    - Une personne âgée
    - Ma mère âgée
    - Mon père âgé
    - Elderly
    - Old age
  fr: Avec l’âge, on a moins faim et moins soif, mais autant besoin de protéines et d’eau. Prévoyez des protéines à chaque repas, des plats fondants et bien cuits, et à boire toute la journée. Une perte de poids n’est pas normale et doit être signalée.
  en: With age, hunger and thirst fade, but the need for protein and water does not. Plan some protein at every meal, soft and well-cooked dishes, and drinks throughout the day. Weight loss is not normal and should be reported.

swallowing:
  questions:
    - Du mal à avaler
    - Trouble swallowing
    - Difficulty swallowing
    - Dysphagie
    - Dysphagia
    - Textures after a stroke
  fr: Une difficulté à avaler doit être évaluée vite, car les aliments peuvent passer dans les poumons. En attendant, servez des plats lisses et humides, par petites bouchées, à une personne assise bien droite. Si elle tousse en mangeant ou en buvant, arrêtez et appelez un soignant.
  en: Trouble swallowing needs prompt assessment, as food can go into the lungs. Meanwhile, serve smooth, moist food in small mouthfuls, with the person sitting upright. If they cough when eating or drinking, stop and call a health worker.

sore_mouth:
  questions:
    - Des aphtes
    - Mouth sores
    - Mouth ulcers
    - Une angine
    - Mal de gorge
    - Sore throat
    - La varicelle
    - Chickenpox
  fr: "Servez du mou, frais ou tiède : bouillie, purée, soupe, compote. Évitez le piment, les jus acides et ce qui est très salé ou croquant, et faites boire souvent. Ne plus pouvoir boire ou mal respirer est une urgence."
  en: "Serve soft food, cool or lukewarm: porridge, mash, soup, stewed fruit. Avoid chilli, acidic juice and anything very salty or crunchy, and offer drinks often. Being unable to drink or struggling to breathe is an emergency."

tooth_extraction:
  questions:
    - Une dent arrachée
    - Dents de sagesse
    - Extraction dentaire
    - A tooth pulled
    - Tooth extraction
    - Wisdom teeth
  fr: "Mangez mou et tiède pendant quelques jours, en mâchant de l’autre côté : purée, bouillie, soupe lisse. Évitez le très chaud, le piment, l’alcool, les petits grains et la paille, qui peuvent irriter la plaie ou déloger le caillot."
  en: "Eat soft, lukewarm food for a few days, chewing on the other side: mash, porridge, smooth soup. Avoid very hot food, chilli, alcohol, small grains and straws, which can irritate the wound or dislodge the clot."

tooth_decay:
  questions:
    - Carie dentaire
    - Dents gâtées
    - Plein de caries
    - Tooth decay
    - Cavities
  fr: "C’est surtout la fréquence du sucre qui abîme les dents : bonbons, biscuits, sodas, jus, et aussi dattes et fruits séchés. Gardez-les pour les repas, et donnez de l’eau et un fruit frais entre-temps."
  en: "It is mostly how often sugar is eaten that harms teeth: sweets, biscuits, fizzy drinks, juice, and also dates and dried fruit. Keep them to mealtimes, and give water and fresh fruit in between."

common_cold:
  questions:
    - Un rhume
    - Je suis enrhumé
    - La toux
    - Il tousse
    - A cough
    - What to eat for a cold
    - I caught a cold
    - A head cold
    - Catarrh
    - Un enfant qui tousse et refuse de manger
  fr: Les soupes et les boissons chaudes soulagent, sans guérir. Le citron au miel peut calmer la toux, mais jamais de miel avant 1 an. Une gêne à respirer, une forte fièvre ou une toux de plus de 2 semaines demandent une consultation.
  en: Soups and warm drinks bring relief, though not a cure. Lemon and honey can ease a cough, but never give honey before 1 year. Difficult breathing, high fever or a cough lasting over 2 weeks needs medical care.

bone_health:
  questions:
    - Ostéoporose
    - Osteoporosis
    - Calcium
    - Une fracture
    - Weak bones
    - Strong bones
    - Des os fragiles
    - Vitamine D et os
    - Low vit D
  fr: Les os ont besoin de calcium, de protéines et de vitamine D, que la peau fabrique au soleil. Le chou kale, le gombo, les haricots et les feuilles de baobab apportent du calcium.
  en: Bones need calcium, protein and vitamin D, which the skin makes in sunlight. Kale, okra, beans and baobab leaves bring calcium.
  options:
    - fr: Le lait et le yaourt en sont riches.
      en: Milk and yoghurt are rich in it.
    - fr: Les sardines en boîte en apportent beaucoup aussi.
      en: Tinned sardines bring plenty too.

vegetarian_nutrition:
  questions:
    - Végétarien et carences
    - Protéines pour un végétarien
    - Protein for vegetarians
    - Protein for vegans
    - Nutrients for a vegan
    - Nutrients for a vegetarian
    - Carence en B12
    - B12 deficiency
  fr: Légumes secs, soja et céréales couvrent les protéines s’ils reviennent chaque jour. Surveillez le fer, le calcium, l’iode et surtout la vitamine B12, que les végétaux n’apportent pas. Sans aucun produit animal, il faut des aliments enrichis ou un complément, et un suivi pour un enfant.
  en: Pulses, soya and grains cover protein if eaten every day. Watch iron, calcium, iodine and above all vitamin B12, which plants do not provide. With no animal food at all, fortified food or a supplement is needed, and a child should be monitored.

thyroid:
  questions:
    - La thyroïde
    - Un goitre
    - Goiter
    - Hypothyroïdie
    - Hypothyroidism
    - Sel iodé
    - Iodised salt
    - Iodine
  fr: "Le manque d’iode est une cause fréquente de goitre : prenez du sel iodé, sans saler davantage. Le chou, le mil et le manioc bien préparé restent permis en quantité normale quand l’iode ne manque pas. Pas de complément d’iode ni d’algues sans avis."
  en: "Lack of iodine is a common cause of goitre: use iodised salt, without adding more. Cabbage, millet and properly prepared cassava are fine in normal amounts when iodine is not lacking. Take no iodine or seaweed supplement without advice."

g6pd:
  questions:
    - G6PD
    - Favisme
  fr: Les fèves sont à exclure sous toutes leurs formes, y compris le foul, la bissara et la taameya, ainsi que les boissons à la quinine. Les pois et les autres légumes secs sont en général permis. Pâleur, yeux jaunes ou urines foncées demandent des soins urgents.
  en: Avoid broad beans in every form, including ful, bissara and taameya, as well as drinks with quinine. Peas and other pulses are generally fine. Pallor, yellow eyes or dark urine needs urgent care.

polycystic_ovaries:
  questions:
    - SOPK
    - PCOS
    - Ovaires polykystiques
  fr: Aucun aliment n’est interdit. On conseille des féculents en portion modérée, plutôt complets, beaucoup de légumes et de légumes secs, peu de boissons sucrées et une activité régulière.
  en: No food is forbidden. The usual advice is moderate portions of starch, preferably wholegrain, plenty of vegetables and pulses, few sweet drinks and regular activity.

menopause:
  questions:
    - La ménopause
    - Bouffées de chaleur
    - Hot flushes
    - Hot flashes
  fr: L’alcool, le café et le piment peuvent déclencher les bouffées de chaleur. Le soja aide un peu certaines femmes, sans preuve solide. Veillez surtout au calcium et aux protéines, pour les os et les muscles.
  en: Alcohol, coffee and chilli can set off hot flushes. Soya helps some women a little, though the evidence is weak. Above all, get enough calcium and protein, for bones and muscles.

migraine:
  questions:
    - Des migraines
    - Maux de tête
    - Headaches
  fr: Les repas sautés, le manque d’eau, l’alcool et l’excès ou l’arrêt brutal de caféine sont des déclencheurs courants. Notez vos repas et vos crises avant de supprimer un aliment. Un mal de tête brutal et violent est une urgence.
  en: Skipped meals, too little water, alcohol, and too much caffeine or stopping it suddenly are common triggers. Keep a diary of meals and attacks before cutting out a food. A sudden, severe headache is an emergency.

arthritis:
  questions:
    - Arthrose
    - Arthrite
    - Arthritis
    - Rhumatismes
    - Rheumatism
  fr: Aucun aliment ne guérit les articulations. Des repas riches en légumes, en légumes secs et en céréales complètes, et moins de poids à porter s’il y en a trop, peuvent soulager.
  en: No food cures the joints. Meals rich in vegetables, pulses and whole grains, and losing any excess weight, can bring some relief.

skin_conditions:
  questions:
    - De l’acné
    - Eczéma
    - Psoriasis
  fr: L’alimentation est rarement la seule cause d’un problème de peau. Ne supprimez pas d’aliment sans avis, surtout chez un enfant. Si une poussée suit toujours le même aliment, notez-le et parlez-en en consultation.
  en: Food is rarely the only cause of a skin problem. Don’t cut out a food without advice, above all for a child. If a flare always follows the same food, note it and mention it at the clinic.

wound_healing:
  questions:
    - Pour cicatriser
    - La cicatrisation
    - Wound healing
    - A wound
  fr: La cicatrisation demande assez d’énergie, des protéines à chaque repas et de la vitamine C, qu’apportent la goyave, l’orange ou la papaye. Une plaie rouge, chaude ou qui coule doit être montrée vite.
  en: Healing needs enough energy, protein at every meal and vitamin C, from guava, orange or pawpaw. A wound that is red, hot or weeping should be seen promptly.
