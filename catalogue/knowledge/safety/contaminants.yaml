chemical_in_food:
  questions:
    - Kerosene got into the rice
    - Kerosene in the food
    - Du pétrole dans la nourriture
    - Insecticide près de la nourriture
    - I sprayed insecticide near food
    - Bleach got in the food
    - De la javel dans le plat
    - Rat poison near food
  fr: "Jetez tout aliment touché par du pétrole, de la javel, un insecticide ou un raticide, ou qui en a l’odeur : ni le lavage ni la cuisson ne suffisent. Lavez au savon la vaisselle et les surfaces. Si quelqu’un en a avalé, ne le faites pas vomir et appelez tout de suite les secours ou un centre antipoison."
  en: "Discard any food that kerosene, bleach, insecticide or rat poison has touched, or that smells of them: neither washing nor cooking is enough. Wash dishes and surfaces with soap. If anyone has swallowed some, don’t make them vomit, and call emergency services or a poison centre at once."

treated_grain:
  questions:
    - Beans smell of chemicals
    - Sniper to preserve beans
    - Pesticide on beans
    - Les haricots sentent le produit chimique
    - Insecticide dans les haricots
  fr: "Ne mangez pas des grains qui sentent le produit chimique : les laver ou les bouillir n’enlève pas sûrement un insecticide. N’en mettez jamais vous-même dans vos réserves, car il peut tuer. Contre les charançons, congelez les grains 4 jours, puis fermez-les hermétiquement."
  en: "Don’t eat grain that smells of chemicals: washing or boiling does not reliably remove insecticide. Never put any in your own stores, as it can kill. Against weevils, freeze the grain for 4 days, then seal it airtight."

pesticide_residue:
  questions:
    - Enlever les pesticides des légumes
    - Remove pesticides from fruit
    - Wash off pesticides
  fr: Frottez fruits et légumes sous l’eau potable, épluchez ce qui s’épluche et ôtez les feuilles extérieures. Cela réduit les résidus sans tout enlever. N’utilisez pas de savon, et refusez un produit qui sent le chimique.
  en: Rub fruit and vegetables under drinking water, peel what can be peeled and remove outer leaves. That lowers residues without removing them all. Don’t use soap, and refuse produce that smells of chemicals.

carbide_fruit:
  questions:
    - Bananas ripened with carbide
    - Is carbide dangerous?
    - Fruits mûris au carbure
    - Carbure sur les mangues
  fr: "Évitez ces fruits et n’utilisez jamais de carbure : il peut laisser des traces d’arsenic et de phosphore. Méfiez-vous d’une peau uniformément jaune sur une chair dure et fade, même si ce n’est pas une preuve. Le plus sûr est d’acheter vert et de laisser mûrir chez vous."
  en: "Avoid such fruit and never use carbide: it can leave traces of arsenic and phosphorus. Be wary of evenly yellow skin over hard, bland flesh, though that is not proof. It is safest to buy green and ripen at home."

tyre_singed_meat:
  questions:
    - Peau de bœuf brûlée au pneu
    - Viande brûlée au pneu
    - Ponmo burnt with tyres
    - Meat singed with tyres
  fr: "Ne l’achetez pas : la fumée de pneu dépose des substances toxiques que le lavage n’enlève pas toutes. Méfiez-vous d’une odeur de caoutchouc ou de carburant et d’une suie noire et grasse. Préférez une peau ébouillantée, ou flambée au gaz ou au bois."
  en: "Don’t buy it: tyre smoke leaves toxic substances that washing does not fully remove. Be wary of a smell of rubber or fuel and of greasy black soot. Choose skin that was scalded, or singed over gas or wood."

lead_glaze:
  questions:
    - Du plomb dans les tajines vernis
    - Plomb dans la marmite
    - Lead in a clay pot
    - Is a glazed tagine safe?
    - Lead in the glaze
    - Tajine verni au plomb
  fr: Certains vernis artisanaux contiennent bien du plomb, qui passe dans les plats chauds ou acides. Cela ne se voit pas, et aucun trempage ne l’enlève. Cuisinez dans une poterie certifiée pour le contact alimentaire et gardez les autres pour le décor.
  en: Some craft glazes do contain lead, which passes into hot or acidic food. You can’t see it, and no soaking removes it. Cook in pottery that is certified for food use and keep the rest for decoration.

foil_and_acid:
  questions:
    - Papier alu au contact du citron
    - Is cooking in foil safe?
    - Le papier alu, c’est mauvais ?
    - Foil with tomato
  fr: Le papier aluminium convient à la plupart des aliments, mais pas au contact prolongé du citron, de la tomate, du vinaigre ou de beaucoup de sel, qui l’attaquent. Glissez alors du papier cuisson entre les deux. Une fois de temps en temps n’a rien d’inquiétant.
  en: Foil suits most foods, but not long contact with lemon, tomato, vinegar or a lot of salt, which eat into it. Put baking paper in between for those. Once in a while is no cause for worry.

melted_plastic:
  questions:
    - Plastic melted in my stew
    - A plastic spoon melted
    - Du plastique a fondu dans le plat
    - Le plastique a fondu
    - Poulet cuit avec le sachet d’abats en plastique
    - Cooked the chicken with the giblet bag
  fr: "Si le plastique a fondu ou s’est déformé au contact de la nourriture, jetez le plat : retirer le morceau ne suffit pas. S’il est ressorti intact, enlevez-le et terminez la cuisson."
  en: "If the plastic melted or warped while touching the food, throw the dish away: removing the piece is not enough. If it came out unchanged, take it out and finish cooking."

reuse_containers:
  questions:
    - Les anciens pots peuvent servir ?
    - Réutiliser des bouteilles en plastique
    - Reuse plastic bottles
    - Reuse jars
    - Reuse ice cream tubs
    - Store food in a paint bucket
    - Conserver dans une bouteille en plastique
  fr: Ne réutilisez qu’un récipient alimentaire en bon état, lavé à l’eau chaude savonneuse et bien séché. Ne versez rien de brûlant dans un plastique jetable et ne le passez pas au micro-ondes. N’utilisez jamais un bidon ou un seau qui a contenu de la peinture, du carburant ou un pesticide.
  en: Reuse only a food container in good condition, washed in hot soapy water and dried well. Don’t pour anything scalding into throwaway plastic, or microwave it. Never use a can or bucket that has held paint, fuel or pesticide.

animal_in_food:
  questions:
    - A cockroach fell in the soup
    - A gecko fell in the pot
    - A lizard in the food
    - A fly fell in the stew
    - Un margouillat est tombé dans la marmite
    - Un cafard est tombé dans la sauce
    - Une mouche est tombée dans la sauce
    - The cat licked the food
    - Le chat a léché le plat
    - Rat droppings
    - Crottes de souris
    - Une souris a rongé le sac
    - A rat chewed the bag
  fr: "Jetez le plat ou le paquet : cafards, mouches, lézards, rongeurs et animaux de la maison portent des microbes, dont les salmonelles. Lavez le récipient à l’eau chaude savonneuse. Gardez ensuite les marmites couvertes et les réserves en boîtes rigides."
  en: "Throw the dish or packet away: cockroaches, flies, lizards, rodents and pets carry germs, including salmonella. Wash the container in hot soapy water. From then on, keep pots covered and stores in rigid containers."

oil_smoking:
  questions:
    - My oil is smoking, is it dangerous?
    - L’huile fume, c’est toxique ?
    - Overheated oil
    - Huile surchauffée
  fr: "Coupez le feu : une huile qui fume se dégrade et peut s’enflammer. Aérez et laissez-la refroidir sans déplacer la marmite ni ajouter d’eau. Jetez-la si elle a foncé ou sent l’âcre."
  en: "Turn off the heat: smoking oil is breaking down and can catch fire. Air the room and let it cool, without moving the pot or adding water. Discard it if it has darkened or smells acrid."

burnt_food_safety:
  questions:
    - Is burnt food bad for you?
    - Is it safe to eat burnt food?
    - Burnt food and cancer
    - Le brûlé est cancérigène ?
  fr: "Un peu de brûlé de temps en temps n’est pas inquiétant. Les parties noires contiennent pourtant des substances à limiter, surtout sur la viande : retirez-les. Visez le doré et grillez sur des braises plutôt que dans les flammes."
  en: "A little burnt food now and then is no cause for worry. The black parts do hold substances that are best limited, above all on meat: trim them off. Aim for golden, and grill over embers rather than in flames."

oil_after_fish:
  questions:
    - Use the same oil after frying fish
    - Reuse fish oil
    - L’huile du poisson peut servir ?
    - Réutiliser l’huile du poisson
    - Elle a servi pour du poisson
  fr: "Gardez-la pour du poisson : elle en donnerait le goût à tout le reste. Ne l’utilisez jamais pour une personne allergique au poisson, même filtrée. Avec un seul bain d’huile, faites frire le poisson en dernier."
  en: "Keep it for fish: it would pass the taste to anything else. Never use it for someone allergic to fish, even strained. With only one pan of oil, fry the fish last."

allergen_traces:
  questions:
    - Same pan for someone allergic
    - Same blender for someone with an allergy
    - Allergen traces
    - Does cooking destroy allergens?
    - Même marmite pour un enfant allergique
    - Même mixeur malgré une allergie
    - Traces d’allergène
    - Use the same pan for an allergic child
    - Retirer juste de son assiette
    - Enlever de son assiette
    - Pick them out of her plate
  fr: Des traces suffisent à déclencher une allergie, et la cuisson ne les détruit pas. Lavez marmite, planche, mixeur et mains à l’eau chaude savonneuse, puis préparez sa part en premier, avec sa propre cuillère. Ne partagez ni l’huile de friture ni un mortier en bois.
  en: Traces are enough to set off an allergy, and cooking does not destroy them. Wash the pot, board, blender and your hands in hot soapy water, then make that person’s portion first, with its own spoon. Don’t share frying oil or a wooden mortar.

wild_shellfish:
  questions:
    - Mussels picked off the rocks
    - Red tide
    - Red tide, does cooking kill it?
    - Moules ramassées sur les rochers
    - Ramasser des coquillages
    - Marée rouge
  fr: "Ne mangez que des coquillages d’une zone déclarée ouverte par les autorités, loin des égouts et des ports. Les toxines d’une marée rouge ne se voient pas et résistent à la cuisson. Lèvres qui picotent ou faiblesse après en avoir mangé : appelez les secours."
  en: Eat shellfish only from an area that the authorities have declared open, far from sewers and harbours. Red tide toxins can’t be seen and survive cooking. If lips tingle or anyone feels weak after eating them, call emergency services.

bitter_almonds:
  questions:
    - Amandes amères, c’est dangereux ?
    - Are bitter almonds safe?
    - Eat apricot kernels
    - Manger les noyaux d’abricot
  fr: "Ne les mangez pas : les amandes amères et les amandes de noyaux d’abricot libèrent du cyanure. Recrachez celle qui est amère et écartez le lot s’il y en a plusieurs. Si un enfant en a avalé, appelez tout de suite un centre antipoison ou les secours."
  en: "Don’t eat them: bitter almonds and apricot kernels release cyanide. Spit out a bitter one, and discard the batch if there are several. If a child has swallowed any, call a poison centre or emergency services at once."
