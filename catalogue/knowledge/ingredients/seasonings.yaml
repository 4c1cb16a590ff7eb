soumbala:
  questions:
    - C’est quoi le soumbala ?
    - What are locust beans?
    - Différence entre soumbala et nététou
  fr: Ce sont des graines de néré fermentées, appelées aussi nététou, iru ou dawadawa. L’odeur est forte, mais une cuillerée donne aux sauces un goût profond.
  en: It is fermented locust beans, the seeds of the néré tree, also called iru, dawadawa or netetou. The smell is strong, but a spoonful gives sauces a deep savoury taste.

guedj:
  questions:
    - C’est quoi le guedj ?
    - How do I use guedj?
  fr: "C’est un poisson fermenté, salé et séché du Sénégal. Rincez-en un petit morceau et laissez-le mijoter dans la sauce : il sale et parfume."
  en: "It is fermented, salted and dried fish from Senegal. Rinse a small piece and simmer it in the sauce: it salts and flavours."

yet:
  questions:
    - C’est quoi le yet ?
    - How do I use yeet?
  fr: C’est un gros mollusque marin, le cymbium, fermenté et séché. Un petit morceau bien lavé parfume le thiéboudienne. Il compte parmi les fruits de mer.
  en: It is a large sea snail, cymbium, fermented and dried. A small, well-washed piece flavours thieboudienne. It counts as shellfish.

kethiakh:
  questions:
    - C’est quoi le kéthiakh ?
    - How do I use kethiakh?
  fr: C’est de la sardinelle braisée, salée et séchée, au Sénégal. On la rince, on ôte les arêtes et on l’émiette dans le plat.
  en: It is Senegalese sardinella, a fish that is roasted, salted and dried. Rinse it, remove the bones and flake it into the dish.

crayfish:
  questions:
    - What is crayfish?
    - C’est quoi la poudre de crevettes ?
  fr: En Afrique de l’Ouest, ce sont de petites crevettes séchées, souvent fumées et moulues, qui assaisonnent les sauces. La poudre contient souvent aussi du poisson.
  en: In West Africa it means small dried shrimp, often smoked and ground, used to season soups. The powder often contains fish too.

stockfish:
  questions:
    - What is stockfish?
    - Différence entre stockfish et morue
  fr: C’est du cabillaud séché à l’air, sans sel, alors que la morue est salée. Très dur, ce poisson doit tremper puis bouillir.
  en: It is cod dried in the air without salt, unlike salt cod. This very hard fish must be soaked and then boiled.

ponmo:
  questions:
    - What is ponmo?
    - C’est quoi la peau de bœuf ?
  fr: C’est de la peau de bœuf épilée et bouillie, appelée aussi kanda ou wele. Gélatineuse, elle prend le goût de la sauce.
  en: It is cow skin, cleaned of hair and boiled, also called kanda or wele. It is gelatinous and takes on the taste of the sauce.

ogiri:
  questions:
    - What is ogiri?
    - Difference between ogiri and iru
  fr: C’est une pâte de graines fermentées, de melon, de ricin ou de sésame selon la région, tandis que l’iru vient du néré. Une pointe suffit.
  en: It is a paste of fermented seeds, melon, castor or sesame depending on the region, whereas iru comes from locust beans. A dab is enough.

ugba:
  questions:
    - What is ugba?
    - Comment utiliser l’ugba ?
  fr: Ce sont des lamelles fermentées de graines d’un arbre, le Pentaclethra, appréciées en pays igbo. On les ajoute à l’abacha ou au nkwobi.
  en: It is fermented slivers of African oil bean seed, prized in Igbo cooking. It goes into abacha and nkwobi.

njangsa:
  questions:
    - C’est quoi le djansang ?
    - What is akpi?
    - Akpi et djansang, c’est pareil ?
  fr: C’est l’amande d’un arbre de forêt, appelée akpi en Côte d’Ivoire. Grillée et écrasée, cette graine épaissit et parfume les sauces.
  en: It is the oily kernel of a forest tree, called akpi in Côte d’Ivoire. Toasted and ground, this seed thickens and flavours sauces.

selim_pepper:
  questions:
    - C’est quoi le poivre de Selim ?
    - How do I use uda?
  fr: Ce sont des gousses séchées au goût fumé et musqué, appelées djar, uda ou hwentia. Cette épice parfume le café Touba et les bouillons ; retirez-la avant de servir.
  en: These dried pods, called djar, uda or hwentia, taste smoky and musky. The spice flavours café Touba and broths; remove it before serving.

calabash_nutmeg:
  questions:
    - C’est quoi le pèbè ?
    - How do I use ehuru?
  fr: C’est la fausse muscade, une graine aromatique appelée pèbè ou ehuru. Grillez-la, décortiquez-la et moulez-la.
  en: It is calabash nutmeg, an aromatic seed called ehuru or pèbè. Toast it, shell it and grind it.

grains_of_paradise:
  questions:
    - C’est quoi la maniguette ?
    - How do I use grains of paradise?
  fr: Ce sont de petites graines de la famille du gingembre, poivrées et un peu citronnées. Moulez cette épice au dernier moment.
  en: They are small seeds of the ginger family, peppery and slightly citrusy. Grind this spice at the last moment.

uziza:
  questions:
    - What is uziza?
    - What are uziza leaves?
    - C’est quoi le poivre ashanti ?
  fr: C’est un poivrier d’Afrique de l’Ouest. Ses grains servent d’épice et ses feuilles poivrées s’ajoutent en fin de cuisson.
  en: It is a West African pepper vine. Its berries are a spice, and its peppery leaves go in at the end of cooking.

prekese:
  questions:
    - What is prekese?
    - Comment utiliser le prekese ?
  fr: C’est une gousse à quatre côtés, au parfum doux et caramélisé. Passez-la sur la flamme, laissez-la infuser dans la soupe, puis retirez-la.
  en: It is a four-ridged pod with a sweet, caramel scent. Pass it over a flame, let it infuse in the soup, then take it out.

country_onion:
  questions:
    - What is country onion?
    - C’est quoi la rondelle ?
  fr: C’est la graine ou l’écorce d’un arbre du Cameroun, à l’odeur d’ail. Moulue, cette épice parfume marinades et sauces.
  en: It is the seed or bark of a Cameroonian tree that smells of garlic. Ground, the spice flavours marinades and sauces.

potash:
  questions:
    - C’est quoi la potasse ?
    - What is akanwu?
    - C’est quoi le sel gemme ?
    - C’est quoi le sel indigène ?
    - Différence entre potasse et bicarbonate
  fr: C’est un sel minéral alcalin, appelé kanwa ou kaun, qui attendrit les haricots, fait filer le gombo et lie l’huile de palme. Une pincée suffit ; l’excès est nocif.
  en: It is an alkaline mineral salt, called kanwa or kaun, that softens beans, makes okra draw and emulsifies palm oil. A pinch is enough; excess is harmful.

suya_spice:
  questions:
    - What is yaji?
    - What is in suya spice mix?
  fr: "C’est le mélange haoussa des grillades : tourteau d’arachide moulu, piment, gingembre et autres épices. Il contient donc de l’arachide."
  en: "It is the Hausa grilling blend: ground peanut cake, chilli, ginger and other spices. So it contains peanut."

shito:
  questions:
    - What is shito?
    - Comment utiliser le shito ?
  fr: "C’est la sauce noire du Ghana : piment, oignon, poisson et crevettes séchés, longuement frits dans l’huile. On en sert une cuillerée à côté du plat."
  en: "It is Ghana’s black pepper sauce: chilli, onion, dried fish and shrimp, slowly fried in oil. A spoonful is served beside the dish."

ras_el_hanout:
  questions:
    - C’est quoi le ras el hanout ?
    - How do I use ras el hanout?
  fr: "C’est un mélange d’épices du Maghreb, parfumé plus que piquant : coriandre, cumin, cannelle, gingembre et bien d’autres. Il va dans les couscous et les tajines."
  en: "It is a North African spice blend, fragrant more than hot: coriander, cumin, cinnamon, ginger and many more. It goes into couscous and tagines."

harissa:
  questions:
    - C’est quoi la harissa ?
    - How do I use harissa?
  fr: C’est une pâte tunisienne de piments rouges, d’ail, de carvi et de coriandre. Délayez-en un peu dans la sauce, ou servez-la à part.
  en: It is a Tunisian paste of red chillies, garlic, caraway and coriander. Stir a little into the sauce, or serve it on the side.

berbere:
  questions:
    - What is berbere?
    - C’est quoi le berbéré ?
  fr: "Le berbéré est le mélange d’épices rouge d’Éthiopie et d’Érythrée : piment, fenugrec, gingembre, cardamome. Le mitmita, bien plus fort, se sert à table."
  en: "Berbere is the red spice blend of Ethiopia and Eritrea: chilli, fenugreek, ginger, cardamom. Mitmita is much hotter and is used at the table."

niter_kibbeh:
  questions:
    - What is niter kibbeh?
    - C’est quoi le ghee ?
  fr: Le ghee est un beurre clarifié, qui chauffe sans brûler. Le niter kibbeh en est la version éthiopienne, infusée d’épices.
  en: Ghee is clarified butter, which takes heat without burning. Niter kibbeh is the Ethiopian kind, infused with spices.

smen:
  questions:
    - C’est quoi le smen ?
    - How do I use smen?
    - Différence entre smen et ghee
  fr: C’est un beurre salé et affiné du Maghreb, au goût de fromage fort. Une petite cuillerée parfume un couscous ou une harira.
  en: It is salted, aged butter from North Africa, with a strong cheesy taste. A small spoonful flavours couscous or harira.

preserved_lemon:
  questions:
    - C’est quoi le citron confit ?
    - What are preserved lemons?
  fr: C’est un citron mûri un mois dans le sel et son jus. Rincez-le, émincez l’écorce et salez moins le plat.
  en: It is lemon cured for a month in salt and its own juice. Rinse it, slice the rind and use less salt in the dish.

chermoula:
  questions:
    - C’est quoi la chermoula ?
    - How do I use chermoula?
  fr: "C’est une marinade du Maghreb : coriandre, persil, ail, cumin, paprika, citron et huile."
  en: It is a North African marinade of coriander, parsley, garlic, cumin, paprika, lemon and oil.

nokoss:
  questions:
    - C’est quoi le nokoss ?
    - C’est quoi le rof ?
    - Comment faire le nokoss ?
  fr: "Le nokoss est la base pilée des sauces sénégalaises : oignon, ail, poivron, piment et poivre. Le rof est une farce voisine, au persil."
  en: "Nokoss is the pounded base of Senegalese sauces: onion, garlic, sweet pepper, chilli and black pepper. Rof is a similar stuffing made with parsley."

tamarind:
  questions:
    - C’est quoi le tamarin ?
    - What is tamarind?
  fr: C’est la pulpe acidulée d’une gousse. Faites-la tremper 15 min dans l’eau chaude, malaxez et filtrez, pour les sauces et les boissons.
  en: It is the sour pulp of a pod. Soak it in hot water for 15 min, mash and strain it, for sauces and drinks.

fenugreek:
  questions:
    - C’est quoi le fenugrec ?
    - How do I use fenugreek?
  fr: C’est une petite graine jaune, amère et très parfumée, appelée helba. Faites-la tremper ou griller légèrement, et dosez peu.
  en: It is a small yellow seed, bitter and very fragrant, called helba. Soak or lightly toast it, and use little.

orange_blossom:
  questions:
    - C’est quoi l’eau de fleur d’oranger ?
    - What is rose water?
  fr: Ce sont des eaux distillées de fleurs, qui parfument pâtisseries, sirops et salades de fruits. Une petite cuillerée suffit.
  en: These are waters distilled from flowers, used to scent pastries, syrups and fruit salads. A small spoonful is enough.

scotch_bonnet:
  questions:
    - What is scotch bonnet?
    - What is tatashe?
    - Difference between tatashe and rodo
    - Difference between scotch bonnet and habanero
  fr: Le piment antillais, ou ata rodo, est petit, fruité et très fort. Le tatashe est un poivron rouge doux, qui donne couleur et corps aux sauces.
  en: Scotch bonnet, or ata rodo, is a small, fruity and very hot chilli. Tatashe is a mild red pepper that gives stews colour and body.

raising_agents:
  questions:
    - Différence entre levure chimique et bicarbonate
    - Difference between yeast and baking powder
    - C’est quoi le bicarbonate ?
  fr: La levure boulangère est vivante et demande du temps. La levure chimique agit à la cuisson. Le bicarbonate, bien plus fort, a besoin d’un ingrédient acide.
  en: Yeast is alive and needs time. Baking powder acts during cooking. Bicarbonate of soda is much stronger and needs an acidic ingredient.

palm_oil:
  questions:
    - C’est quoi l’huile de palme ?
    - Difference between palm oil and vegetable oil
  fr: L’huile rouge est pressée de la pulpe du fruit du palmier. Non raffinée, elle a un goût marqué et beaucoup de carotène, mais aussi beaucoup de graisses saturées.
  en: Red oil is pressed from the pulp of the palm fruit. Unrefined, it has a strong taste and plenty of carotene, but also a lot of saturated fat.

shea_butter:
  questions:
    - C’est quoi le beurre de karité ?
    - How do I cook with shea butter?
  fr: C’est la graisse des amandes de karité, utilisée en cuisine au Sahel. Prenez uniquement une qualité alimentaire, jamais un produit cosmétique.
  en: It is the fat of shea nuts, used for cooking in the Sahel. Use only food-grade butter, never a cosmetic product.
