# An ingredient belongs to a family when it lists the key or contains one of the family's tags.
# A dislike resolves to a family before an ingredient, so a word that covers several entries goes here.
# Aliases include local names and common misspellings. A name or alias belongs to one family only.
# The assistant matches aliases in free text: omit those that are also common words (ton, vers).
# A word whose meaning varies by country (pepper, patate, pistache) has a family with every meaning.

# Meat
meat: {name: {fr: viande, en: meat}, aliases: [viand, viende, nyama, yapp, lham, eran, لحم, لحمة, لحوم], tags: [meat]}
red_meat: {name: {fr: viande rouge, en: red meat}, aliases: [لحم أحمر, لحوم حمراء]}
poultry: {name: {fr: volaille, en: poultry}, aliases: [viande blanche, white meat, fowl, volail, دواجن]}
chicken: {name: {fr: poulet, en: chicken}, aliases: [poule, coq, poullet, viande de poulet, poulet bicyclette, chiken, chicken meat, djaj, kuku, ginaar, دجاج, فراخ]}
beef: {name: {fr: bœuf, en: beef}, aliases: [viande de bœuf, cow meat, beuf, boef, bouef, vache, viande de vache, viande bovine, zébu, cow, beaf, لحم بقري, لحم البقر, لحم بقر, بقري]}
lamb: {name: {fr: mouton, en: lamb}, aliases: [agneau, mutton, viande de mouton, sheep, brebis, bélier, agnau, viande d’agneau, ram, ram meat, خروف, غنم, غنمي, ضأن, ضاني, علوش, لحم خروف, لحم الخروف, لحم غنم, لحم الغنم, لحم ضأن]}
goat: {name: {fr: chèvre, en: goat}, aliases: [cabri, goat meat, viande de chèvre, viande de cabri, chevreau, bouc, mbuzi, ماعز, لحم ماعز, لحم الماعز]}
pork: {name: {fr: porc, en: pork}, aliases: [cochon, pig, viande de porc, cochonnaille, pig meat, swine, halouf, hallouf, خنزير, لحم خنزير, لحم الخنزير, حلوف], tags: [pork]}
pork_or_alcohol: {name: {fr: porc et alcool, en: pork and alcohol}, aliases: [halal, hallal, non halal, not halal, haram, حلال, حرام], tags: [pork, alcohol]}
pork_fat: {name: {fr: lard, en: bacon and lard}, aliases: [gras de porc, graisse de porc, pork fat]}
fatty_meat: {name: {fr: viande grasse, en: fatty meat}, aliases: [graisse animale, animal fat, gras de viande, meat fat]}
charcuterie: {name: {fr: charcuterie, en: processed meat}, aliases: [jambon, ham, saucisson, salami, cured meat, cold cuts]}
sausage: {name: {fr: saucisses, en: sausages}, aliases: [saucice, sosis, سجق, نقانق]}
minced_meat: {name: {fr: viande hachée, en: minced meat}, aliases: [mince, ground meat, steak haché, لحم مفروم, لحمة مفرومة]}
dried_meat: {name: {fr: viande fumée ou séchée, en: smoked or dried meat}, aliases: [viande fumée, viande séchée, viande boucanée, smoked meat, dried meat]}
game: {name: {fr: gibier, en: game}, aliases: [viande de brousse, bushmeat, bush meat]}
offal: {name: {fr: abats, en: offal}, aliases: [abbats, entrailles, organ meat, innards, assorted meat, أحشاء]}
liver: {name: {fr: foie, en: liver}, aliases: [kebda, كبد, كبدة]}
trotters: {name: {fr: pieds et pattes, en: trotters and feet}, aliases: [pieds, pattes, trotters, feet, كوارع, كرعين]}
insect: {name: {fr: insectes, en: insects}, aliases: [chenilles, caterpillars, larves, worms]}

# Fish and shellfish
seafood: {name: {fr: produits de la mer, en: seafood}, aliases: [sea food, مأكولات بحرية], tags: [fish, shellfish]}
fish: {name: {fr: poisson, en: fish}, aliases: [poison, poissson, poisso, arêtes, fish bones, samaki, hout, jën, eja, mbisi, سمك, سمكة, أسماك, حوت], tags: [fish]}
fresh_fish: {name: {fr: poisson frais, en: fresh fish}}
white_fish: {name: {fr: poisson blanc, en: white fish}}
oily_fish: {name: {fr: poisson gras, en: oily fish}, aliases: [poisson bleu]}
cured_fish: {name: {fr: poisson fumé ou séché, en: smoked or dried fish}, aliases: [poisson fumé, poisson séché, poisson sec, smoked fish, dried fish, poisson salé, poison fumé, poison sec, dry fish, salt fish, saltfish, salted fish]}
tuna: {name: {fr: thon, en: tuna}, aliases: [tuna fish, تونة]}
salmon: {name: {fr: saumon, en: salmon}}
sardine: {name: {fr: sardines, en: sardines}, aliases: [sardin, pilchards, سردين]}
mackerel: {name: {fr: maquereau, en: mackerel}, aliases: [maquerau, makerel, mackrel, titus]}
herring: {name: {fr: hareng, en: herring}, aliases: [kippers]}
anchovy: {name: {fr: anchois, en: anchovies}}
cod: {name: {fr: morue, en: cod}, aliases: [cabillaud]}
catfish: {name: {fr: poisson-chat, en: catfish}, aliases: [silure, mâchoiron, cat fish, ngolo]}
carp: {name: {fr: carpe, en: carp}}
shellfish: {name: {fr: fruits de mer, en: shellfish}, aliases: [crustacés, coquillages, periwinkles, fruits de la mer, mollusques, molluscs, crustaceans, shell fish, فواكه البحر, قشريات, محار], tags: [shellfish]}
prawn: {name: {fr: crevettes, en: prawns}, aliases: [shrimp, écrevisses, crevete, crevet, gambas, camarão, جمبري, قمرون, روبيان]}
dried_shrimp: {name: {fr: crevettes séchées, en: dried shrimp}, aliases: [crayfish, cray fish, dried crayfish, dried prawns, crevettes fumées, njanga]}

# Eggs and dairy
egg: {name: {fr: œufs, en: eggs}, aliases: [euf, oef, eouf, jaune d’œuf, blanc d’œuf, egg yolk, egg white, mayai, بيض, بيضة], tags: [egg]}
dairy: {name: {fr: produits laitiers, en: dairy}, aliases: [lait, milk, lactose, laitages, lait de vache, cow’s milk, cow milk, dairy products, milk products, laitier, maziwa, hlib, حليب, لبن, ألبان, لاكتوز], tags: [milk]}
cheese: {name: {fr: fromage, en: cheese}, aliases: [fromag, formage, chese, جبن, جبنة, فرماج]}
butter: {name: {fr: beurre, en: butter}, aliases: [beure, zebda, siagi, زبدة]}
fermented_milk: {name: {fr: yaourt et lait caillé, en: yoghurt and soured milk}, aliases: [yaourt, yaourth, yahourt, yogourt, yoghourt, yoghurt, yogurt, lait caillé, lait fermenté, soured milk, sour milk, fermented milk, زبادي, ياغورت, رايب]}
tinned_milk: {name: {fr: lait concentré, en: tinned milk}, aliases: [canned milk]}

# Nuts and seeds
peanut: {name: {fr: arachide, en: peanut}, aliases: [cacahuète, cacahouète, groundnut, arachid, arrachide, arachyde, arashide, cacahuette, cacahouette, cacaouette, cacahuet, cacahute, ground nut, pea nut, penut, peanutt, guerté, tiga, nguba, karanga, kawkaw, epa, فول سوداني, الفول السوداني, كاوكاو, كاكاوية], tags: [peanut]}
nuts: {name: {fr: arachide et fruits à coque, en: peanuts and nuts}, aliases: [noix, fruits à coque, nuts, tree nuts, oléagineux, treenuts, مكسرات], tags: [peanut, tree_nut]}
nuts_or_dried_fruit: {name: {fr: fruits secs, en: nuts and dried fruit}, tags: [peanut, tree_nut]}
almond: {name: {fr: amandes, en: almonds}, aliases: [louz, لوز]}
pistachio_or_egusi: {name: {fr: pistache et égousi, en: pistachio and egusi}, aliases: [pistache]}
egusi: {name: {fr: égousi, en: egusi}, aliases: [égoussi, egussi, agushi, agoussi, goussi, pistache africaine, melon seeds, mbika]}
squash_seed: {name: {fr: graines de courge, en: pumpkin seeds}, aliases: [pépins de courge]}
njangsa: {name: {fr: akpi, en: njangsa}, aliases: [djansang, djansan, njansang, ndjansang, essessang]}
sesame: {name: {fr: sésame, en: sesame}, aliases: [sésam, sézame, graines de sésame, sesame seeds, simsim, benniseed, jeljlane, سمسم, جلجلان, زنجلان], tags: [sesame]}
seed: {name: {fr: graines, en: seeds}}
sunflower: {name: {fr: tournesol, en: sunflower}}
coconut: {name: {fr: noix de coco, en: coconut}, aliases: [coco, coco nut, cocoanut, noix de koko, nazi, جوز الهند]}
palm: {name: {fr: palme, en: palm}, aliases: [palmier]}
palm_oil: {name: {fr: huile de palme, en: palm oil}, aliases: [huile rouge, huile de palm, red oil, red palm oil, palmoil, diwtir, zomi]}
palm_nut: {name: {fr: noix de palme, en: palm nuts}, aliases: [graines de palme, sauce graine, palmnut, palm fruit, banga, mosaka]}

# Chilli, spices and herbs
chilli: {name: {fr: piment, en: chilli}, aliases: [chili, chile, hot pepper, pili-pili, pimenté, piquant, épicé, spicy, piman, pimant, pimen, pimment, pimentée, piquante, épicée, piment fort, piment frais, piment rouge, sauce piquante, plats épicés, chilli pepper, chili pepper, red chilli, spicy food, peppery, pepe, pilipili, piri-piri, peri-peri, kaani, kani, foronto, barkono, felfel har, فلفل حار, شطة, حار]}
sweet_pepper: {name: {fr: poivron, en: sweet pepper}, aliases: [bell pepper, poivron doux, poivront, poivon, capsicum, فلفل حلو, فلفل رومي]}
peppercorn: {name: {fr: poivre, en: peppercorns}, aliases: [poivr, poivre noir, black pepper, فلفل أسود, إبزار, فلفل أكحل]}
any_pepper: {name: {fr: "piment, poivron et poivre", en: pepper of any kind}, aliases: [pepper, peper, felfel, فلفل]}
garlic: {name: {fr: ail, en: garlic}, aliases: [aulx, gousse d’ail, garlick, galic, laaj, thoum, kitunguu saumu, ثوم, توم, ثومة, تومة]}
ginger: {name: {fr: gingembre, en: ginger}, aliases: [gingenbre, gimgembre, gingembr, jinjembre, gnamakou, tangawizi, tangawisi, djindja, skinjbir, زنجبيل, سكنجبير]}
coriander: {name: {fr: coriandre, en: coriander}, aliases: [cilantro, coriande, corriandre, corriander, dhania, kosbor, kesbour, cotomili, كزبرة, قزبر, قزبور]}
parsley: {name: {fr: persil, en: parsley}, aliases: [persi, percil, parsely, maadnous, بقدونس, معدنوس]}
mint: {name: {fr: menthe, en: mint}, aliases: [naanaa, نعناع]}
basil: {name: {fr: basilic, en: basil}, aliases: [ريحان, حبق]}
herb: {name: {fr: herbes, en: herbs}, aliases: [fines herbes, herbes aromatiques, herbes fraîches, fresh herbs]}
celery: {name: {fr: céleri, en: celery}, aliases: [selleri, cellery, krafes, كرفس, كرافس]}
mustard: {name: {fr: moutarde, en: mustard}, aliases: [moutard, خردل]}
cinnamon: {name: {fr: cannelle, en: cinnamon}, aliases: [canelle, cinamon, cinnamom, karfa, mdalasini, قرفة]}
cumin: {name: {fr: cumin, en: cumin}, aliases: [kamoun, jeera, كمون]}
caraway: {name: {fr: carvi, en: caraway}, aliases: [karwiya, كراوية, كروية]}
cardamom: {name: {fr: cardamome, en: cardamom}, aliases: [cardamone, cardamon, iliki, هيل, حبهان]}
clove: {name: {fr: clous de girofle, en: cloves}, aliases: [girofle, karafuu, قرنفل]}
nutmeg: {name: {fr: muscade, en: nutmeg}, aliases: [noix de muscade, جوزة الطيب]}
turmeric: {name: {fr: curcuma, en: turmeric}, aliases: [tumeric, kharkoum, كركم, خرقوم]}
fenugreek: {name: {fr: fenugrec, en: fenugreek}, aliases: [helba, حلبة]}
curry: {name: {fr: curry, en: curry}, aliases: [cari]}
anise: {name: {fr: anis, en: aniseed}, aliases: [anise, réglisse, liquorice, يانسون, ينسون]}
fennel: {name: {fr: fenouil, en: fennel}, aliases: [besbes, بسباس, شمر]}
vanilla: {name: {fr: vanille, en: vanilla}, aliases: [فانيليا]}

# Vegetables
tomato: {name: {fr: tomate, en: tomato}, aliases: [sauce tomate, tomato sauce, purée de tomate, passata, tomat, tomatte, tamaate, nyanya, maticha, طماطم, مطيشة, ماطيشة, قوطة, بندورة]}
onion: {name: {fr: oignon, en: onion}, aliases: [ognon, oigon, oingon, oignion, onoin, soble, basla, kitunguu, alubosa, albasa, بصل, بصلة]}
okra: {name: {fr: gombo, en: okra}, aliases: [okro, kandia, gumbo, gonbo, gombeau, ocra, kanja, bamia, gnaouia, quiabo, dongo-dongo, lady’s fingers, ladies’ fingers, بامية, قناوية]}
aubergine: {name: {fr: aubergine, en: aubergine}, aliases: [eggplant, obergine, aubergin, egg plant, brinjal, bringelle, باذنجان, بتنجان, دنجال]}
cabbage: {name: {fr: chou, en: cabbage}, aliases: [cabage, kabichi, كرنب, ملفوف]}
squash: {name: {fr: courge, en: squash}, aliases: [gourd, marrow, قرع, قرعة]}
pumpkin: {name: {fr: potiron, en: pumpkin}, aliases: [citrouille, giraumon, potimarron, pumkin, يقطين]}
cucumber: {name: {fr: concombre, en: cucumber}, aliases: [concombr, cocombre, comcombre, khiar, خيار]}
mushroom: {name: {fr: champignons, en: mushrooms}, aliases: [champinion, champigon, mushrom, fungi, mayebo, فطر, عيش الغراب]}
leafy_green: {name: {fr: légumes-feuilles, en: leafy greens}, aliases: [feuilles, greens, brèdes, feuilles vertes, green leaves, leafy vegetables, sauce feuille]}
jute: {name: {fr: corète, en: jute leaves}, aliases: [feuilles de corète, jute, jute mallow, mloukhia, mouloukhia, molokhia, molokheya, ewedu, ayoyo, adémè, kplala, crincrin, fakoye, kelen-kelen, ملوخية]}
mucilaginous: {name: {fr: sauces gluantes, en: draw soups}, aliases: [gluant, gluante, slimy, slimy food]}
bitter_vegetable: {name: {fr: légumes amers, en: bitter vegetables}, aliases: [amer, amère, amertume, bitter]}
green_vegetable: {name: {fr: légumes verts, en: green vegetables}, aliases: [green veg]}
# Onion, garlic and tomato are not members: they are the base of most sauces.
vegetable: {name: {fr: légumes, en: vegetables}, aliases: [veg, veggies, خضار, خضر, خضروات]}

# Pulses
pulse: {name: {fr: légumes secs, en: pulses}, aliases: [légumineuses, dal, dhal, بقوليات, قطاني]}
bean: {name: {fr: haricots, en: beans}, aliases: [aricot, harico, harricot, madesu, maharagwe, loubia, فاصوليا, لوبيا]}
cowpea: {name: {fr: niébé, en: black-eyed beans}, aliases: [gnébé, black-eyed peas, blackeye beans, cowpeas, cornilles, haricots cornille, ewa]}
kidney_bean: {name: {fr: haricots rouges, en: kidney beans}, aliases: [red beans, red kidney beans]}
white_bean: {name: {fr: haricots blancs, en: white beans}, aliases: [haricot beans, cannellini beans, lingots]}
broad_bean: {name: {fr: fèves, en: broad beans}, aliases: [fava beans, فول]}
pea: {name: {fr: pois, en: peas}, aliases: [بازلاء, بسلة, جلبانة]}
lentil: {name: {fr: lentilles, en: lentils}, aliases: [lentile, adas, عدس]}
chickpea: {name: {fr: pois chiches, en: chickpeas}, aliases: [poichiche, chick peas, garbanzo beans, houmous, hummus, حمص]}
soy: {name: {fr: soja, en: soy}, aliases: [soya, soya beans, soybeans, صويا]}
locust_bean: {name: {fr: soumbala, en: locust beans}, aliases: [soumbara, sumbala, nététou, nététu, néré, iru, dawadawa, dawa dawa, daddawa, afitin, moutarde africaine, fermented locust beans]}

# Tubers and grains
cassava: {name: {fr: manioc, en: cassava}, aliases: [maniok, magnoc, manioque, casava, yuca, mandioca, muhogo, ñambi]}
tapioca: {name: {fr: tapioca, en: tapioca}}
yam: {name: {fr: igname, en: yam}, aliases: [ignam, iniame, isu]}
taro: {name: {fr: taro, en: taro}, aliases: [cocoyam, coco yam, macabo, قلقاس]}
potato: {name: {fr: pomme de terre, en: potato}, aliases: [pome de terre, pomme de tere, pdt, Irish potato, spuds, بطاطس]}
sweet_potato: {name: {fr: patate douce, en: sweet potato}, aliases: [بطاطا حلوة]}
any_potato: {name: {fr: pomme de terre et patate douce, en: potato and sweet potato}, aliases: [patate, batata, بطاطا]}
plantain: {name: {fr: plantain, en: plantain}, aliases: [banane plantain, plantin, plaintain, banane plantin, alloco, aloko, makemba]}
maize: {name: {fr: maïs, en: maize}, aliases: [corn, maiz, mealies, mahindi, ذرة]}
millet: {name: {fr: mil, en: millet}, aliases: [petit mil, دخن]}
sorghum: {name: {fr: sorgho, en: sorghum}, aliases: [sorgo, gros mil, guinea corn, ذرة رفيعة]}
teff: {name: {fr: teff, en: teff}, aliases: [tef]}
rice: {name: {fr: riz, en: rice}, aliases: [riz blanc, white rice, أرز, رز, روز]}
gluten: {name: {fr: gluten, en: gluten}, aliases: [blé, wheat, glutten, glutène, froment, farine de blé, wheat flour, cœliaque, coeliac, celiac, قمح, غلوتين, جلوتين], tags: [gluten]}
barley: {name: {fr: orge, en: barley}, aliases: [شعير]}
# wheat_flour is not a member, or every bread and stock cube would inherit the family. It has both names as aliases.
flour: {name: {fr: farine, en: flour}}
semolina: {name: {fr: semoule, en: semolina}, aliases: [smida, semo, semovita, سميد, سميدة]}
couscous: {name: {fr: couscous, en: couscous}, aliases: [cous cous, kouskous, seksu, كسكس, كسكسي, كسكسو]}
pasta: {name: {fr: pâtes, en: pasta}, aliases: [pâtes alimentaires, معكرونة, مكرونة, مقرونة]}
noodle: {name: {fr: nouilles, en: noodles}}
vermicelli: {name: {fr: vermicelles, en: vermicelli}}
bread: {name: {fr: pain, en: bread}, aliases: [khobz, mkate, خبز, عيش]}
pastry: {name: {fr: pâte feuilletée ou à brick, en: pastry}}

# Fruit
banana: {name: {fr: banane, en: banana}, aliases: [bannane, banan, bannana, ndizi, موز]}
lemon: {name: {fr: citron, en: lemon}, aliases: [citon, jus de citron, lemon juice, ليمون, حامض, قارص]}
citrus: {name: {fr: agrumes, en: citrus}, aliases: [citrus fruit]}
mango: {name: {fr: mangue, en: mango}, aliases: [mangu, embe, مانجو]}
papaya: {name: {fr: papaye, en: papaya}, aliases: [pawpaw, paw paw, papaie]}
date: {name: {fr: dattes, en: dates}, aliases: [tmar, tamr, تمر, بلح]}
grape: {name: {fr: raisin, en: grapes and raisins}, aliases: [grapes, عنب]}
apricot: {name: {fr: abricots, en: apricots}, aliases: [مشمش, مشماش]}
dried_fruit: {name: {fr: fruits séchés, en: dried fruit}}
tamarind: {name: {fr: tamarin, en: tamarind}, aliases: [dakhar, tomi, tsamiya, ukwaju, تمر هندي, عرديب]}
baobab: {name: {fr: baobab, en: baobab}}
baobab_leaf: {name: {fr: feuilles de baobab, en: baobab leaves}, aliases: [lalo, kuka]}
hibiscus: {name: {fr: bissap, en: hibiscus}, aliases: [bisap, oseille, oseille de Guinée, sorrel, roselle, zobo, sobolo, foléré, karkadé, dah, dabileni, ngaï-ngaï, كركديه, كركدي]}
fruit: {name: {fr: fruits, en: fruit}, aliases: [فواكه, فاكهة]}

# Store cupboard and drinks
stock_cube: {name: {fr: cube de bouillon, en: stock cube}, aliases: [cube, bouillon cube, cube maggi, maggi, jumbo, bouillon, cube d’assaisonnement, cube magi, magi, maggi cube, cube or, knorr, royco, seasoning cube, glutamate, MSG]}
raising_agent: {name: {fr: levure, en: raising agent}}
oil: {name: {fr: huile, en: oil}, aliases: [زيت]}
vinegar: {name: {fr: vinaigre, en: vinegar}, aliases: [vinegre, خل]}
# olive_oil is not a member: a dislike of olives rarely extends to the oil.
olive: {name: {fr: olives, en: olives}, aliases: [zitoun, زيتون]}
sugar: {name: {fr: sucre, en: sugar}, aliases: [sukari, suger, سكر]}
chocolate: {name: {fr: chocolat, en: chocolate}, aliases: [cacao, cocoa, chocola, choco, شوكولاتة]}
coffee: {name: {fr: café, en: coffee}, aliases: [cofee, coffe, kahwa, nescafé, قهوة]}
tea: {name: {fr: thé, en: tea}, aliases: [attaya, ataya, atay, chai, شاي, أتاي]}
caffeine: {name: {fr: caféine, en: caffeine}, aliases: [théine]}
alcohol: {name: {fr: alcool, en: alcohol}, aliases: [alcol, alcohool, alchool, alchohol, booze, liquor, كحول, خمر], tags: [alcohol]}
wine: {name: {fr: vin, en: wine}, aliases: [نبيذ]}
