cumin_or_caraway:
  questions:
    - Différence entre cumin et carvi
    - Is caraway the same as cumin?
  fr: Ce sont deux épices distinctes, aux graines très semblables. Le cumin est chaud et terreux ; le carvi, plus sombre et courbé, est anisé et parfume la harissa.
  en: They are two distinct spices with very similar seeds. Cumin is warm and earthy; caraway, darker and curved, tastes of aniseed and flavours harissa.

paprika_or_chilli:
  questions:
    - Difference between paprika and chilli powder
    - Différence entre paprika et piment
    - C’est quoi le paprika ?
  fr: "Le paprika est du poivron rouge séché et moulu : il colore et pique peu ou pas. Le piment en poudre est bien plus fort, donc ne les échangez pas à dose égale."
  en: "Paprika is dried, ground red pepper: it adds colour and little or no heat. Chilli powder is much hotter, so don’t swap them spoon for spoon."

chilli_kinds:
  questions:
    - Which chilli is the hottest?
    - Quel piment est le plus fort ?
    - What is shombo?
    - Difference between tatashe and shombo
  fr: Le piment antillais, ou ata rodo, est le plus fort des piments courants, suivi du petit piment oiseau. Le long piment rouge, ou shombo, est moyen. Le tatashe est un poivron, presque sans piquant.
  en: Scotch bonnet, or ata rodo, is the hottest of the common chillies, followed by the small bird’s eye. The long red chilli, or shombo, is medium. Tatashe is a sweet pepper, with almost no heat.

white_pepper:
  questions:
    - Différence entre poivre blanc et poivre noir
    - C’est quoi le poivre de Penja ?
  fr: Le poivre blanc est la même baie que le noir, débarrassée de sa peau. Il est plus musqué et ne se voit pas dans les sauces claires. Celui de Penja vient du Cameroun.
  en: White pepper is the same berry as black, with its skin removed. It is muskier and does not show in pale sauces. Penja pepper comes from Cameroon.

parsley_or_coriander:
  questions:
    - Différence entre persil et coriandre
    - Is cilantro the same as coriander?
  fr: La coriandre, appelée aussi dhania ou cilantro, a des feuilles arrondies et une odeur forte, un peu citronnée. Le persil plat a des feuilles pointues et un goût plus discret. Froissez une feuille pour les distinguer.
  en: Coriander, also called dhania or cilantro, has rounded leaves and a strong, slightly citrus smell. Flat parsley has pointed leaves and a milder taste. Crush a leaf to tell them apart.

tomato_products:
  questions:
    - Difference between tomato paste and puree
    - Différence entre concentré de tomate et coulis de tomate
  fr: Le concentré est de la tomate très réduite, qui se dose à la cuillère et se fait frire. Le coulis, ou passata, est de la tomate tamisée, bien plus liquide. Sur une étiquette britannique, « tomato purée » désigne le concentré.
  en: Tomato paste is cooked right down, and is used by the spoonful and fried. Passata is sieved tomato, and much thinner. On a British label “tomato purée” means paste; on an American one it is closer to passata.

coconut_products:
  questions:
    - Différence entre lait de coco et crème de coco
    - Difference between coconut water and coconut milk
    - What is coconut cream?
  fr: Le lait de coco est la chair râpée, pressée avec de l’eau ; la crème en est la partie épaisse et grasse. L’eau de coco est le liquide clair de la noix et ne les remplace pas. Aucun n’est un laitage.
  en: Coconut milk is the grated flesh pressed with water; the cream is its thick, fatty part. Coconut water is the clear liquid inside the nut and replaces neither. None of them is dairy.

tinned_milks:
  questions:
    - Is evaporated milk the same as condensed milk?
    - What is evaporated milk?
    - C’est quoi le lait concentré ?
  fr: Ce sont deux laits dont on a retiré plus de la moitié de l’eau. Le non sucré reste fluide et va dans le thé ou les sauces ; le sucré est un sirop épais, pour les desserts. Ils ne s’échangent pas tels quels.
  en: Both are milk with over half its water removed. Evaporated milk is unsweetened and pours, for tea or sauces; condensed milk is a thick, sugary syrup, for desserts. They cannot be swapped as they are.

butter_or_margarine:
  questions:
    - Différence entre beurre et margarine
    - What is margarine?
  fr: Le beurre vient de la crème du lait ; la margarine est faite d’huiles végétales, parfois avec un peu de lait. En pâtisserie, prenez une margarine en bloc, car celles à tartiner contiennent plus d’eau.
  en: Butter comes from cream; margarine is made from vegetable oils, sometimes with a little milk. For baking, use block margarine, as spreads hold more water.

brown_sugar:
  questions:
    - Différence entre sucre roux et sucre blanc
    - Is brown sugar healthier?
    - C’est quoi la cassonade ?
  fr: Le sucre roux contient un peu de mélasse, qui lui donne sa couleur et un goût de caramel. Il n’est pas meilleur pour la santé que le blanc, et ils s’échangent à poids égal.
  en: Brown sugar holds a little molasses, which gives it colour and a caramel taste. It is no healthier than white, and they swap weight for weight.

brown_rice:
  questions:
    - C’est quoi le riz complet ?
    - Difference between brown rice and white rice
    - Is brown rice healthier?
  fr: "Le riz complet garde son enveloppe de son : il a plus de fibres et de minéraux que le blanc, pour presque autant de calories. Il demande plus d’eau et cuit environ deux fois plus longtemps."
  en: "Brown rice keeps its bran: it has more fibre and minerals than white, and nearly as many calories. It needs more water and takes about twice as long."

rice_kinds:
  questions:
    - C’est quoi le basmati ?
    - Difference between basmati and jasmine rice
    - Différence entre basmati et riz étuvé
  fr: Le basmati a de longs grains parfumés, qui se détachent. Le riz jasmin est plus tendre et un peu collant. Le riz étuvé est le plus ferme, et supporte le mieux une longue cuisson en sauce.
  en: Basmati has long, fragrant grains that stay separate. Jasmine rice is softer and slightly sticky. Parboiled rice is the firmest, and stands up best to long cooking in sauce.

wheat_flours:
  questions:
    - What is self raising flour?
    - Difference between plain flour and self raising flour
    - C’est quoi la farine complète ?
  fr: "La farine ordinaire ne contient que du blé, sans le son ; la complète, ou atta, le garde et boit plus d’eau. La farine à gâteaux, ou « self-raising », contient déjà de la levure chimique : n’en rajoutez pas."
  en: Plain flour is just wheat without its bran; wholemeal, or atta, keeps the bran and takes more water. Self-raising flour already contains baking powder, so add no more.

cassava_flours:
  questions:
    - Is cassava flour the same as tapioca starch?
    - C’est quoi la farine de manioc ?
    - Différence entre gari et farine de manioc
  fr: La farine de manioc est la racine entière, séchée et moulue, pour le foufou ou le lafun. La fécule n’en est que l’amidon, pour épaissir. Le gari, fermenté puis grillé, est granuleux et déjà cuit.
  en: Cassava flour is the whole root, dried and milled, for fufu or lafun. Tapioca starch is only its starch, for thickening. Gari, which is fermented and roasted, is grainy and already cooked.

maize_swallows:
  questions:
    - Is ugali the same as sadza?
    - Is sadza the same as pap?
    - Is ugali the same as posho?
    - Difference between ugali and nshima
  fr: "Ugali, posho, sadza, nshima et pap ferme sont la même pâte de farine de maïs, plus ou moins épaisse selon le pays. Au Nigeria, « pap » désigne autre chose : une bouillie fermentée, l’ogi."
  en: "Ugali, posho, sadza, nshima and stiff pap are the same maize meal dish, firmer or softer by country. In Nigeria “pap” is something else: a fermented porridge, ogi."

palm_kernel_oil:
  questions:
    - Is palm kernel oil the same as palm oil?
    - What is palm kernel oil?
    - C’est quoi l’huile de palmiste ?
  fr: L’huile de palmiste vient de l’amande du noyau, et l’huile de palme rouge de la pulpe du fruit. Elle n’a ni la même couleur ni le même goût, et ne la remplace pas dans une sauce.
  en: Palm kernel oil comes from the seed inside the stone, and red palm oil from the fruit’s pulp. It has neither the same colour nor the same taste, and does not replace it in a soup.

peanut_paste:
  questions:
    - Is peanut butter the same as groundnut paste?
    - Différence entre pâte d’arachide et beurre de cacahuète
  fr: "Pâte d’arachide et beurre de cacahuète sont tous deux des arachides grillées et moulues. Celui du supermarché contient souvent du sucre et du sel : pour une sauce, prenez-le sans rien d’ajouté."
  en: Groundnut paste and peanut butter are both roasted, ground peanuts. Supermarket jars often hold sugar and salt, so choose one with nothing added for a soup.

egg_colours:
  questions:
    - Différence entre œufs blancs et bruns
    - Difference between white and brown eggs
  fr: Seule la coquille change, selon la race de la poule. Le goût et la valeur nutritive sont les mêmes.
  en: Only the shell differs, with the breed of hen. The taste and nutritional value are the same.

onion_kinds:
  questions:
    - Différence entre oignon et échalote
    - Difference between red onion and white onion
  fr: L’oignon jaune ou blanc sert à tout et fond en cuisant. Le rouge se mange aussi cru, et fonce un peu les sauces. L’échalote est une cousine plus petite, au goût plus fin ; tous s’échangent à poids égal.
  en: Yellow or white onion suits everything and melts as it cooks. Red onion is also eaten raw, and darkens sauces a little. The shallot is a smaller relative with a finer taste; all swap weight for weight.
