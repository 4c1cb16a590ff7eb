choose_plantain:
  questions:
    - Comment choisir le plantain ?
    - Quelle banane choisir pour l’alloco ?
    - How do I know plantain is ripe?
    - Plantain noir
    - Black plantain
  fr: "Pour frire, prenez-le bien mûr : jaune, taché de noir, encore un peu ferme. Vert, il va aux chips et à l’eau ; tout noir et mou, aux beignets, s’il n’est pas moisi."
  en: "For frying, take it ripe: yellow with black patches and still slightly firm. Green is for chips and boiling; fully black and soft is for fritters, if it is not mouldy."

choose_fish:
  questions:
    - Comment choisir le poisson ?
    - How do I know fish is fresh?
    - Reconnaître un poisson frais
    - Tell fresh fish at the market
    - Is it today’s catch?
    - Poisson à l’œil rouge
  fr: Cherchez l’œil clair et bombé, les ouïes rouges, une chair ferme qui reprend sa forme et une odeur de mer. Il doit être vendu sur de la glace.
  en: Look for clear, bulging eyes, red gills, firm flesh that springs back and a smell of the sea. It should be sold on ice.

choose_fish_for_dish:
  questions:
    - Quel poisson choisir pour le thiéboudienne ?
    - Best fish to buy for grilling
    - Quel poisson choisir pour la soupe ?
    - Quel poisson choisir pour le thieb ?
    - Which fish holds together on a grill?
    - Best fish for frying
    - Quel poisson choisir pour braiser ?
  fr: "En sauce, il faut une chair ferme : thiof, capitaine, dorade ou silure. Sur la braise, le maquereau, le tilapia et le bar tiennent bien."
  en: "For a sauce you need firm flesh: grouper, capitaine, sea bream or catfish. Over embers, mackerel, tilapia and sea bass hold well."

choose_smoked_fish:
  questions:
    - Choisir le poisson fumé
    - Buying stockfish
    - How do I know good stockfish?
  fr: Prenez-le sec, ferme et brun doré, à l’odeur nette. Refusez les moisissures, les insectes et toute odeur chimique.
  en: Take it dry, firm and golden brown, with a clean smell. Refuse any with mould, insects or a chemical odour.

choose_meat:
  questions:
    - Comment choisir la viande ?
    - How do I know meat is fresh?
  fr: Elle doit être ferme, de couleur vive, sans odeur forte ni surface poisseuse. Achetez-la tôt, à l’abri des mouches, et rentrez vite.
  en: It should be firm and bright, with no strong smell or tacky surface. Buy it early, from a stall screened from flies, and take it home quickly.

choose_cut:
  questions:
    - Quel morceau de viande choisir ?
    - Which meat to buy for stew?
    - Which cut of beef to choose?
    - Which cut should I ask the butcher for?
    - What do I ask the butcher for stew?
    - Quel morceau demander au boucher ?
    - Quel morceau pour mijoter ?
    - Which part of the cow is best for soup?
  fr: "Pour mijoter : jarret, paleron, collier ou épaule, avec un peu d’os. Pour griller : rumsteck, faux-filet ou gigot."
  en: "For stewing: shin, chuck, neck or shoulder, with some bone. For grilling: rump, sirloin or leg."

choose_yam:
  questions:
    - Comment choisir l’igname ?
    - Which yam to buy for pounding?
    - Savoir si l’igname est gâtée
  fr: Prenez-la lourde et dure partout, sans zone molle, trou ni moisissure. Une igname de l’ancienne récolte, plus sèche, se pile mieux.
  en: Take one that is heavy and firm all over, with no soft spots, holes or mould. Old-season yam is drier and pounds better.

choose_cassava:
  questions:
    - Comment choisir le manioc ?
    - How do I know cassava is fresh?
  fr: "Faites casser un bout : la chair doit être bien blanche et humide, sans stries sombres. Demandez du manioc doux."
  en: "Have one end snapped: the flesh should be pure white and moist, with no dark streaks. Ask for sweet cassava."

choose_okra:
  questions:
    - Comment choisir le gombo ?
    - How do I know okra is fresh?
  fr: Prenez-les petits, vert vif et sans taches. La pointe doit casser net ; si elle plie, ils sont fibreux.
  en: Take small, bright green, unmarked pods. The tip should snap cleanly; if it bends, they are woody.

choose_tomato:
  questions:
    - Comment choisir les tomates ?
    - Which tomatoes to buy for stew?
  fr: Pour la sauce, prenez des tomates allongées, bien rouges et lourdes. Laissez celles qui sont éclatées ou moisies, même bradées.
  en: For sauce, take plum tomatoes, deep red and heavy. Leave any that are burst or mouldy, however cheap.

choose_onion:
  questions:
    - Comment choisir les oignons ?
    - Buying onions
  fr: Prenez-les fermes et lourds, à la peau sèche et tendue, sans germe ni poudre noire.
  en: Take them firm and heavy, with dry, tight skin and no sprouts or black powder.

choose_greens:
  questions:
    - Comment choisir les feuilles ?
    - Buying vegetables
    - Choisir une salade
  fr: Cherchez des couleurs vives, des tiges cassantes et une peau tendue, sans jaunissement ni partie visqueuse. Venez tôt le matin.
  en: Look for bright colour, crisp stems and taut skin, with no yellowing or slime. Come early in the morning.

choose_avocado:
  questions:
    - Comment choisir un avocat ?
    - How do I know an avocado is ripe?
    - How do I tell when an avocado is ready?
  fr: Mûr, il cède un peu sous une pression douce de la paume. Dur, il mûrira en quelques jours ; creusé, il est passé.
  en: When ripe, it gives slightly to gentle pressure from your palm. A hard one will ripen in a few days; a sunken one is past it.

choose_mango:
  questions:
    - Comment choisir une mangue ?
    - How do I know a mango is ripe?
  fr: Fiez-vous au parfum près de la queue et à une chair un peu souple. La couleur dépend surtout de la variété.
  en: Trust a sweet smell near the stem and flesh that is slightly soft. Colour depends mostly on the variety.

choose_pineapple:
  questions:
    - Comment choisir un ananas ?
    - How do I know a pineapple is ripe?
  fr: Prenez-le lourd, parfumé à la base, avec des feuilles vertes. Il ne devient pas plus sucré une fois cueilli.
  en: Take a heavy one that smells sweet at the base, with green leaves. It gets no sweeter once picked.

choose_watermelon:
  questions:
    - Comment choisir une pastèque ?
    - How do I know a watermelon is ripe?
    - Choisir un melon
    - Un melon mûr
    - Savoir si la pastèque est sucrée
  fr: Une bonne pastèque est lourde, sonne creux et porte une tache jaune crème. Un bon melon est lourd et parfumé.
  en: A good watermelon is heavy, sounds hollow and has a creamy yellow patch. A good melon is heavy and fragrant.

choose_coconut:
  questions:
    - Choisir une noix de coco
    - How do I know a coconut is fresh?
  fr: "Secouez-la : on doit bien entendre l’eau. Elle doit être lourde, sans fêlure, avec des yeux secs."
  en: "Shake it: you should hear plenty of water. It should be heavy and uncracked, with dry eyes."

choose_palm_oil:
  questions:
    - Choisir l’huile de palme
    - Fake palm oil
    - How do I know good palm oil?
    - Dye in palm oil
    - Huile de palme trafiquée
  fr: "Elle doit être rouge orangé et sentir le frais. Un rouge très vif peut cacher un colorant interdit, qu’aucun test maison ne détecte sûrement : achetez à une source fiable."
  en: "It should be orange-red and smell fresh. A very vivid red may hide a banned dye, which no home test detects reliably: buy from a source you trust."

choose_frying_oil:
  questions:
    - Quelle huile choisir pour la friture ?
    - Which oil should I buy?
    - Huile pour la friture
    - Which oil is best for frying plantain?
  fr: Pour frire, prenez une huile végétale raffinée, de tournesol ou de colza par exemple. Gardez les huiles non raffinées pour les sauces.
  en: For frying, take a refined vegetable oil, such as sunflower or rapeseed. Keep unrefined oils for sauces.
  options:
    - fr: L’huile d’arachide tient aussi très bien la chaleur.
      en: Peanut oil also takes heat very well.

choose_rice:
  questions:
    - Quel riz choisir ?
    - Which rice to buy for jollof?
    - Parfumé ou brisé ?
    - Riz local ou importé ?
    - Local or foreign rice?
  fr: Riz long étuvé pour le jollof, riz brisé pour le thiéb, basmati pour le pilau, riz rond pour les desserts. Les grains doivent être secs, sans insectes.
  en: Long-grain parboiled for jollof, broken rice for thieb, basmati for pilau, short-grain for puddings. The grains should be dry and free of insects.

choose_beans:
  questions:
    - Choisir les haricots
    - Buying groundnuts
    - Buying egusi
  fr: Prenez des grains entiers et réguliers, sans trous, poussière ni moisissure. Refusez un lot qui sent le rance ou le produit chimique.
  en: Take whole, even seeds with no holes, dust or mould. Refuse a batch that smells rancid or of chemicals.

choose_prawns:
  questions:
    - Choisir les crevettes
    - How do I know prawns are fresh?
  fr: Elles doivent être fermes et brillantes, la tête bien attachée, sans odeur d’ammoniaque.
  en: They should be firm and glossy, with heads well attached and no smell of ammonia.

shop_budget:
  questions:
    - Économiser au marché
    - How do I save money on food?
    - Réduire le budget des courses
    - Dépenser moins
  fr: Partez avec votre liste, achetez de saison et prenez les produits secs en gros. Les légumes secs sont les protéines les moins chères.
  en: Go with your list, buy in season and get dry goods in bulk. Pulses are the cheapest protein.

in_season:
  questions:
    - Qu’est-ce qui est de saison ?
    - Seasonal produce
    - Quels légumes sont de saison ?
    - Which fruit is in season?
    - C’est la saison des mangues ?
  fr: Je ne connais pas les saisons de votre marché. Ce qui est de saison s’y trouve en gros tas, sur beaucoup d’étals, et coûte moins cher que d’habitude.
  en: I don’t know your market’s seasons. What is in season is piled high on many stalls, and costs less than usual.
