stock_cube:
  questions:
    - What is in a stock cube?
    - Le cube est halal ?
    - Gluten in stock cubes
    - Are stock cubes vegetarian?
  fr: Un cube contient surtout du sel, de l’amidon, du gras, des arômes et du glutamate, un exhausteur de goût. Selon la marque, il peut contenir du blé, du soja, du céleri, de la viande ou de la crevette. Seul l’emballage dit s’il est halal, végétarien ou sans gluten.
  en: A cube is mostly salt, starch, fat, flavourings and MSG, a flavour enhancer. Depending on the brand, it may contain wheat, soya, celery, meat or shrimp. Only the packet says whether it is halal, vegetarian or gluten-free.

bay_leaf:
  questions:
    - What is bay leaf?
    - À quoi sert le laurier ?
  fr: C’est la feuille aromatique du laurier-sauce, souvent vendue séchée. Une ou deux parfument un riz ou un ragoût ; retirez-les avant de servir.
  en: It is the aromatic leaf of the bay tree, often sold dried. One or two flavour a pot of rice or stew; take them out before serving.

curry_powder:
  questions:
    - What is curry powder?
    - Difference between curry powder and turmeric
    - Différence entre curry et curcuma
  fr: "Le curry en poudre est un mélange : curcuma, coriandre, cumin, fenugrec et parfois piment. Le curcuma seul est une racine moulue, qui lui donne sa couleur jaune."
  en: "Curry powder is a blend: turmeric, coriander, cumin, fenugreek and sometimes chilli. Turmeric alone is a ground root, which gives it its yellow colour."

turmeric:
  questions:
    - C’est quoi le curcuma ?
    - Difference between turmeric and saffron
  fr: Le curcuma est une racine cousine du gingembre, jaune vif et un peu terreuse. Le safran, bien plus cher, est fait des stigmates d’un crocus et a un parfum floral. Tous deux colorent, mais leur goût diffère.
  en: Turmeric is a root related to ginger, bright yellow and slightly earthy. Saffron, far dearer, is the stigmas of a crocus and has a floral scent. Both add colour, but they taste different.

cardamom:
  questions:
    - Différence entre cardamome verte et noire
    - Difference between green and black cardamom
  fr: La verte est fraîche et sucrée, pour le thé, le pilau et les beignets. La noire est plus grosse et fumée, pour les plats mijotés.
  en: Green cardamom is fresh and sweet, for tea, pilau and doughnuts. Black is larger and smoky, for stews.

nigella:
  questions:
    - C’est quoi la nigelle ?
    - What is black seed?
  fr: Ce sont de petites graines noires, appelées sanouj ou tikur azmud, au goût poivré et un peu amer. On en parsème les pains et on en met dans les mélanges d’épices.
  en: They are small black seeds, called sanouj or tikur azmud, peppery and slightly bitter. They are scattered on breads and used in spice blends.

allspice:
  questions:
    - What is allspice?
    - C’est quoi le quatre-épices ?
  fr: Le piment de la Jamaïque, ou « allspice », est une seule baie, qui ne pique pas et rappelle le girofle et la cannelle. Le quatre-épices est un mélange de poivre, de muscade, de girofle et de gingembre ou de cannelle.
  en: Allspice is a single berry, not hot, that recalls cloves and cinnamon. Quatre-épices is a blend of pepper, nutmeg, cloves and ginger or cinnamon.

garam_masala:
  questions:
    - What is garam masala?
    - C’est quoi le massalé ?
  fr: "C’est un mélange d’épices grillées d’origine indienne : coriandre, cumin, cardamome, cannelle, girofle et poivre. Le massalé de l’océan Indien en est un cousin."
  en: "It is a blend of toasted spices from India: coriander, cumin, cardamom, cinnamon, cloves and black pepper. Massalé is its Indian Ocean relative."

soup_thickeners:
  questions:
    - What is achi powder?
    - What is ofor?
    - Difference between achi and ofor
  fr: L’achi et l’ofor sont des graines d’arbres moulues, qui épaississent les soupes igbo à la place du macabo. Délayez-en une petite cuillerée à la fois, car elles gonflent beaucoup.
  en: Achi and ofor are ground tree seeds that thicken Igbo soups in place of cocoyam. Mix in a small spoonful at a time, as they swell a lot.

kola_nut:
  questions:
    - C’est quoi la noix de kola ?
    - What is bitter kola?
  fr: La noix de kola est une graine amère, riche en caféine, qu’on croque et qu’on offre lors des cérémonies. Le petit cola, ou « bitter kola », vient d’un autre arbre, un garcinia.
  en: Kola nut is a bitter seed, rich in caffeine, that is chewed and offered at ceremonies. Bitter kola comes from a different tree, a garcinia.

palm_pulp:
  questions:
    - What is palm nut concentrate?
    - Différence entre pulpe de noix de palme et huile de palme
  fr: C’est la pulpe des noix de palme, cuite, pilée et filtrée, base de la sauce graine, de la moambe et du banga. L’huile de palme n’en est que le gras, et ne donne pas le même corps.
  en: "It is the pulp of palm fruit, boiled, pounded and strained: the base of palm nut soup, moambe and banga. Palm oil is only its fat, and does not give the same body."

poundo_flour:
  questions:
    - What is poundo flour?
    - Difference between poundo and pounded yam
  fr: "C’est une farine instantanée d’igname précuite, qui donne une pâte proche de l’igname pilée, sans mortier. Certaines marques y ajoutent de la pomme de terre, du riz ou du blé : lisez l’étiquette."
  en: It is an instant flour of precooked yam that makes something close to pounded yam, with no mortar. Some brands add potato, rice or wheat, so read the label.

cassava_dough:
  questions:
    - C’est quoi la pâte de placali ?
    - What is water fufu?
  fr: "C’est du manioc fermenté quelques jours, puis broyé et égoutté. Cette pâte crue et acidulée doit être cuite : elle donne le placali et le water fufu, et entre dans le banku."
  en: "It is cassava that is fermented for a few days, ground and drained. This raw, sour dough must be cooked: it makes placali and water fufu, and goes into banku."

finger_millet:
  questions:
    - What is wimbi?
    - C’est quoi la farine d’éleusine ?
  fr: C’est un mil à tout petits grains brun-rouge, l’éleusine, appelé wimbi ou rapoko. Sans gluten et riche en calcium, il sert aux bouillies et aux pâtes fermes.
  en: It is finger millet, a tiny red-brown grain called wimbi or rapoko. Gluten-free and rich in calcium, it makes thin and stiff porridges.

soya_chunks:
  questions:
    - What are soya chunks?
    - C’est quoi le soja texturé ?
  fr: Ce sont des morceaux secs de farine de soja déshuilée, très riches en protéines. Faites-les gonfler dans l’eau bouillante, pressez-les, puis mijotez-les dans une sauce bien assaisonnée.
  en: They are dry pieces of defatted soya flour, very rich in protein. Swell them in boiling water, squeeze them, then simmer them in a well-seasoned sauce.

mung_beans:
  questions:
    - What are green grams?
    - Is gram flour the same as green gram flour?
  fr: "Les « green grams », ou ndengu, sont les haricots mungo, petits et verts, qui cuisent vite. La « gram flour » est autre chose : de la farine de pois chiche."
  en: "Green grams, or ndengu, are mung beans, which are small, green and quick to cook. Gram flour is something else: it is made from chickpeas."

pigeon_peas:
  questions:
    - C’est quoi le pois d’Angole ?
    - What are mbaazi?
  fr: C’est un petit pois rond et beige, appelé mbaazi ou ambrevade, qui pousse sur un arbuste. Sec, il se fait tremper et se cuit comme un haricot.
  en: They are pigeon peas, small, round and beige, called mbaazi or gungo peas. Dried, they are soaked and cooked like beans.

green_banana:
  questions:
    - C’est quoi la banane verte ?
    - Is matoke the same as plantain?
    - Is matoke just plantain?
  fr: Le matoke est une banane à cuire d’Afrique de l’Est, cueillie verte. Plus court que le plantain, il devient plus fondant à la cuisson, et donne son nom au plat.
  en: Matoke is an East African cooking banana, picked green. Shorter than plantain, it cooks softer, and gives its name to the dish.

breadfruit:
  questions:
    - C’est quoi le fruit à pain ?
    - Difference between ukwa and breadfruit
    - What is ukwa?
  fr: Le fruit à pain est un gros fruit vert à chair farineuse, qu’on cuit comme un tubercule. L’ukwa vient d’un arbre cousin, dont on cuit les graines.
  en: Breadfruit is a large green fruit with starchy flesh, cooked like a tuber. Ukwa comes from a related tree, and it is the seeds that are cooked.

bredes:
  questions:
    - C’est quoi les brèdes mafana ?
    - What is paracress?
  fr: À Madagascar et à La Réunion, les brèdes sont toutes les feuilles que l’on cuit. Les brèdes mafana, celles du romazava, portent des boutons jaunes qui picotent et engourdissent la langue.
  en: In Madagascar and Réunion, brèdes are any cooked greens. Brèdes mafana, or paracress, go into romazava, and their yellow buds make the tongue tingle and go numb.

collard_greens:
  questions:
    - C’est quoi le chou kale ?
    - Is sukuma wiki the same as collards?
  fr: "Ce sont des choux sans pomme, à grandes feuilles fermes : kale, covo ou sukuma wiki, qui donne son nom au plat kényan. On les émince finement et on les fait sauter avec oignon et tomate."
  en: "They are cabbages with large, firm leaves and no head: kale, collards, covo or sukuma wiki, which gives its name to the Kenyan dish. They are finely shredded and fried with onion and tomato."

gboma_leaves:
  questions:
    - C’est quoi les feuilles de gboma ?
    - What are gboma leaves?
  fr: Ce sont les grandes feuilles un peu amères d’une aubergine africaine, appréciées au Togo et au Bénin. On les fait bouillir avant de les mijoter en sauce.
  en: They are the large, slightly bitter leaves of an African aubergine, popular in Togo and Benin. They are boiled before being simmered in a sauce.

rooibos:
  questions:
    - What is rooibos?
    - Caffeine in rooibos
  fr: C’est un arbuste d’Afrique du Sud, dont les feuilles donnent une infusion rouge et douce. Ce n’est pas un thé, et il ne contient pas de caféine.
  en: It is a South African shrub whose leaves make a mild red infusion. It is not true tea, and has no caffeine.
