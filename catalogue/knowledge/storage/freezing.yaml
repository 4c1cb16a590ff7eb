what_freezes:
  questions:
    - Which foods do not freeze?
    - Qu’est-ce qui se congèle mal ?
    - Which foods should I avoid freezing?
    - What freezes badly?
  fr: "Presque tout se congèle : sauces, viande, poisson, pain, haricots cuits et légumes blanchis. Évitez la salade, le concombre, la mayonnaise, les œufs en coquille et les boîtes de conserve fermées. Emballez sans air, datez, et mangez les plats cuits sous 3 mois."
  en: "Almost everything freezes: stews, meat, fish, bread, cooked beans and blanched vegetables. Avoid lettuce, cucumber, mayonnaise, eggs in the shell and unopened tins. Pack without air, add the date, and eat cooked dishes within 3 months."

freezer_containers:
  questions:
    - Congeler en sachets ou en boîtes ?
    - Quel récipient pour congeler ?
    - Congeler dans un bocal en verre
    - Congeler dans du plastique
    - Plastic bowl for freezing
    - Which containers for the freezer?
    - Bags or tubs?
    - Foil trays or ziplocks?
    - Freeze soup in a glass jar
  fr: Les sachets de congélation posés à plat gèlent vite et prennent peu de place ; les boîtes conviennent mieux aux sauces liquides. Chassez l’air des sachets et laissez 2 cm de vide dans les boîtes. Évitez les sacs de courses, et le verre qui n’est pas prévu pour le congélateur.
  en: Freezer bags laid flat freeze fast and save space; tubs are better for runny stews. Press the air out of bags and leave 2 cm of room in tubs. Avoid carrier bags, and glass that is not made for the freezer.

cool_before_freezing:
  questions:
    - Refroidir avant de congeler ?
    - Attendre que ça refroidisse avant de congeler
    - Cool before freezing
    - Put it in the freezer hot
  fr: Laissez d’abord tiédir, mais pas plus de 2 h, ou 1 h pour le riz. Répartissez en portions plates ou posez la marmite dans l’eau froide pour aller vite. Un plat brûlant ferait dégeler ses voisins.
  en: Let it cool first, but for no more than 2 hours, or 1 hour for rice. Divide it into flat portions or stand the pot in cold water to speed things up. A scalding dish would thaw its neighbours.

freeze_whole_fish:
  questions:
    - Vider le poisson avant de congeler
    - Je le vide avant de congeler ?
    - Gut before freezing?
    - Clean fish before freezing
    - Écailler avant de congeler
  fr: "Videz et écaillez le poisson avant de le congeler, et ôtez les ouïes : il se garde mieux. Séchez-le et emballez chaque pièce à part, sans air. Comptez 3 mois pour un poisson gras et 6 pour un maigre."
  en: "Gut and scale fish before freezing, and remove the gills: it keeps better. Dry it and wrap each one separately, without air. Allow 3 months for oily fish and 6 for lean."

freeze_in_cubes:
  questions:
    - Freeze in ice trays
    - Freeze purée in ice trays
    - Congeler dans des bacs à glaçons
    - Dans les bacs à glaçons ?
  fr: Un bac à glaçons est idéal pour les purées, le bouillon, les herbes, l’ail et le concentré de tomate. Couvrez le bac, puis passez les cubes gelés dans un sachet daté, pour 3 mois. Ils vont directement dans la marmite.
  en: An ice cube tray is ideal for purées, stock, herbs, garlic and tomato paste. Cover the tray, then move the frozen cubes to a dated bag, for up to 3 months. They go straight into the pot.

freeze_milk:
  questions:
    - Can I freeze milk?
    - Congeler le yaourt
    - Congeler la crème
    - Congeler les sachets de lait
  fr: "Le lait se congèle 3 mois, le yaourt et la crème 2 mois. Laissez de la place, car ils gonflent, et décongelez au frigo. Ils se séparent un peu, alors secouez-les et gardez-les plutôt pour cuisiner."
  en: "Milk freezes for 3 months, yoghurt and cream for 2. Leave room, as they expand, and thaw in the fridge. They separate a little, so shake them and use them mainly in cooking."

freeze_cheese:
  questions:
    - Congeler du fromage
    - Can I freeze butter?
    - Freeze margarine
  fr: Le beurre, la margarine et le fromage dur se congèlent 6 mois, bien emballés. Râpez le fromage avant, car il devient friable. Un fromage frais ne sera plus bon que pour cuisiner.
  en: Butter, margarine and hard cheese freeze for 6 months, well wrapped. Grate the cheese first, as it turns crumbly. Fresh cheese will only be good for cooking afterwards.

freeze_potatoes:
  questions:
    - Can I freeze potatoes?
    - Freeze raw potatoes
    - Congeler des patates douces
    - Congeler des frites
    - Freeze cocoyam
  fr: "Précuisez-les d’abord : crus, ces tubercules noircissent et rendent de l’eau. Congelez les morceaux à plat, puis ensachez-les pour 3 mois. Terminez la cuisson sans décongeler, jusqu’à ce que le cœur soit tendre."
  en: "Part-cook them first: raw, these tubers darken and go watery. Freeze the pieces flat, then bag them for up to 3 months. Finish cooking from frozen, until tender right through."

freezer_odours:
  questions:
    - Pour que le congélateur ne sente pas
    - Ça empeste le congélateur
    - Stop the freezer smelling
  fr: "Emballez deux fois ce qui sent fort, comme le poisson ou l’ail : un sachet, puis une boîte fermée. Si l’odeur est déjà là, videz l’appareil et lavez-le à l’eau tiède avec du bicarbonate."
  en: "Double-wrap anything strong, such as fish or garlic: a bag, then a closed tub. If the smell is already there, empty the freezer and wash it with warm water and bicarbonate."

freezer_frost:
  questions:
    - Congélateur plein de givre
    - Dégivrer le congélateur
    - Dégivrer le frigo
    - Ice building up in the freezer
    - Frost in the freezer
    - My freezer is full of ice
    - Du givre dans le congélateur
  fr: Dégivrez dès que la couche dépasse 5 mm. Mettez les aliments en glacière, débranchez et posez des bols d’eau chaude à l’intérieur, sans jamais gratter au couteau. Si le givre revient vite, vérifiez le joint de la porte.
  en: Defrost once the layer is over 5 mm thick. Put the food in a cool box, unplug and stand bowls of hot water inside, and never chip at it with a knife. If frost returns quickly, check the door seal.

prepare_for_outage:
  questions:
    - Prepare my freezer for load shedding
    - Préparer le congélateur aux coupures
    - Coupures fréquentes
    - Frequent power cuts
    - Keep the fridge cold in a power cut
  fr: "Remplissez les vides du congélateur avec des bouteilles d’eau : plein et fermé, il tient 48 h, contre 4 h pour le frigo. Pendant la coupure, mettez le frais en glacière avec ces bouteilles gelées. Achetez viande et poisson en petites quantités, et vérifiez au thermomètre qu’ils restent à 4 °C au plus."
  en: "Fill the gaps in the freezer with bottles of water: full and shut, it holds for 48 hours, against 4 for the fridge. During the cut, put perishables in a cool box with those frozen bottles. Buy meat and fish in small amounts, and check with a thermometer that they stay at 4 °C or below."
