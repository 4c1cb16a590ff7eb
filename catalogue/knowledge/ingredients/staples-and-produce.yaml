fonio:
  questions:
    - C’est quoi le fonio ?
    - Is there gluten in fonio?
    - Is findi the same as acha?
    - Le fonio est une céréale ?
  fr: C’est une céréale ancienne d’Afrique de l’Ouest, à grains minuscules, naturellement sans gluten. Elle cuit en quelques minutes et se sert comme du couscous.
  en: It is an ancient West African cereal with tiny grains, naturally gluten-free. It cooks in minutes and is served like couscous.

attieke:
  questions:
    - C’est quoi l’attiéké ?
    - Différence entre attiéké et couscous
    - Gluten dans l’attiéké
  fr: C’est une semoule ivoirienne de manioc fermenté, cuite à la vapeur, acidulée et sans gluten. Le couscous est fait de blé, et le gari est grillé à sec.
  en: It is an Ivorian steamed granule of fermented cassava, tangy and gluten-free. Couscous is made of wheat, and gari is dry-roasted.

gari:
  questions:
    - C’est quoi le gari ?
    - What is garri?
  fr: C’est du manioc râpé, fermenté, pressé puis grillé. Le jaune est grillé avec de l’huile de palme ; le blanc est souvent plus acide.
  en: It is cassava that is grated, fermented, pressed and roasted. The yellow kind is roasted with palm oil; the white is often more sour.

swallow:
  questions:
    - What is swallow?
    - Différence entre foutou et foufou
    - Difference between fufu and pounded yam
    - What is fufu made of?
    - Différence entre tô et foufou
  fr: C’est une pâte ferme de tubercule ou de céréale, qu’on mange avec une sauce. Foutou et igname pilée se pilent ; le foufou est de manioc ou de plantain selon le pays ; l’eba est de gari, l’amala d’igname séchée, le tô et l’ugali de mil ou de maïs.
  en: It is a stiff dough of tuber or grain, eaten with soup. Foutou and pounded yam are pounded; fufu is cassava or plantain depending on the country; eba is gari, amala is dried yam, and tô and ugali are millet or maize.

teff:
  questions:
    - C’est quoi le teff ?
    - Is there gluten in teff?
  fr: C’est la minuscule céréale d’Éthiopie dont on fait l’injera. Elle est sans gluten, mais l’injera du commerce contient souvent du blé.
  en: It is the tiny Ethiopian grain that injera is made from. It is gluten-free, but shop-bought injera often contains wheat.

millet_sorghum:
  questions:
    - C’est quoi le mil ?
    - What is sorghum?
    - Différence entre mil et sorgho
    - Gluten in millet
  fr: Ce sont deux céréales sans gluten des régions sèches. Le mil a de petits grains gris-vert ; le sorgho, des grains plus gros, blancs ou rouges.
  en: They are two gluten-free grains of dry regions. Millet has small grey-green grains; sorghum has larger white or red ones.

semolina:
  questions:
    - C’est quoi la semoule ?
    - What is semovita?
    - Difference between semolina and semovita
  fr: C’est du blé dur moulu plus gros que la farine ; le semovita en est une version commerciale fine. Les deux contiennent du gluten.
  en: It is durum wheat ground coarser than flour; semovita is a fine commercial version. Both contain gluten.

broken_rice:
  questions:
    - C’est quoi le riz brisé ?
    - What is parboiled rice?
  fr: "Le riz brisé est fait de grains cassés, qui boivent bien la sauce. Le riz étuvé a été précuit à la vapeur dans sa balle : il reste ferme et colle peu."
  en: "Broken rice is made of fractured grains, which soak up sauce well. Parboiled rice was steamed in its husk: it stays firm and rarely sticks."

cornflour:
  questions:
    - Différence entre farine de maïs et fécule de maïs
    - What is cornflour?
  fr: La farine de maïs est le grain moulu, pour les pâtes et les bouillies. La fécule n’en est que l’amidon, pour épaissir. Elles ne se remplacent pas.
  en: Maize flour is the ground grain, for stiff porridges. Cornflour is only its starch, for thickening. They are not interchangeable.

kenkey:
  questions:
    - What is kenkey?
    - Difference between banku and kenkey
  fr: Le kenkey est une pâte de maïs fermenté du Ghana, cuite dans des feuilles. Le banku y ajoute du manioc et se tourne dans la marmite.
  en: Kenkey is Ghanaian fermented maize dough, cooked in husks or leaves. Banku adds cassava and is stirred in the pot.

ogi:
  questions:
    - What is ogi?
    - Comment utiliser l’akamu ?
  fr: C’est un amidon fermenté de maïs, de mil ou de sorgho. Délayé puis cuit à l’eau bouillante, il donne une bouillie lisse et acidulée.
  en: It is fermented starch of maize, millet or sorghum. Mixed and then cooked with boiling water, it makes a smooth, tangy porridge.

cassava_stick:
  questions:
    - C’est quoi le bâton de manioc ?
    - What is chikwangue?
    - Différence entre bobolo et chikwangue
  fr: "C’est une pâte de manioc roui, emballée dans des feuilles et cuite : bobolo, miondo ou chikwangue. Réchauffez-la à la vapeur."
  en: "It is fermented cassava paste, wrapped in leaves and cooked: bobolo, miondo or chikwangue. Steam it to reheat."

tapioca:
  questions:
    - C’est quoi le tapioca ?
    - What is cassava?
  fr: Le manioc est une racine riche en amidon, qui se mange toujours cuite. Le tapioca est son amidon, séché en grains, pour les bouillies et les desserts.
  en: Cassava is a starchy root that is always eaten cooked. Tapioca is its starch, dried into pearls, for porridges and desserts.

samp:
  questions:
    - What is samp?
    - Comment utiliser le samp ?
  fr: Ce sont des grains de maïs séchés, décortiqués et concassés, mijotés en Afrique australe, souvent avec des haricots.
  en: It is dried maize kernels, hulled and cracked, simmered in southern Africa, often with beans.

freekeh:
  questions:
    - C’est quoi le frik ?
    - What is bulgur?
  fr: Le frik est du blé vert grillé et concassé, au goût fumé. Le boulgour est du blé mûr précuit et concassé. Les deux contiennent du gluten.
  en: Freekeh is green wheat, roasted and cracked, with a smoky taste. Bulgur is ripe wheat, parboiled and cracked. Both contain gluten.

brick_pastry:
  questions:
    - C’est quoi la feuille de brick ?
    - Difference between warka and filo
  fr: C’est une feuille de blé très fine, déjà cuite sur une plaque. La pâte filo est crue et plus fragile. Gardez-les sous un linge humide.
  en: It is a very thin wheat sheet, already cooked on a griddle. Filo is raw and more fragile. Keep both under a damp cloth.

plantain:
  questions:
    - C’est quoi le plantain ?
    - Difference between plantain and banana
    - Can I eat raw plantain?
  fr: C’est une banane à cuire, plus grande et plus riche en amidon que la banane douce. Crue, elle n’est pas toxique, mais se digère mal.
  en: It is a cooking banana, larger and starchier than a sweet banana. Raw, it is not toxic, but it is hard to digest.

yam:
  questions:
    - C’est quoi l’igname ?
    - Difference between yam and sweet potato
    - Différence entre igname et manioc
  fr: L’igname est un gros tubercule à peau d’écorce et à chair sèche, peu sucrée. La patate douce est plus tendre et sucrée, le manioc plus fibreux.
  en: Yam is a large tuber with bark-like skin and dry, starchy flesh. Sweet potato is softer and sweeter, and cassava is more fibrous.

cocoyam:
  questions:
    - C’est quoi le macabo ?
    - What is taro?
    - Différence entre taro et macabo
  fr: "Ce sont deux tubercules cousins : le taro est rond et fondant, le macabo allongé et plus ferme. Les deux se mangent bien cuits, jamais crus."
  en: "They are related tubers: taro is round and soft, cocoyam longer and firmer. Both are eaten well cooked, never raw."

egusi:
  questions:
    - What is egusi?
    - Difference between egusi and ogbono
    - La pistache, ce sont des graines de courge ?
    - Is egusi a nut?
  fr: Ce sont des graines de courge ou de melon, appelées pistache en Afrique francophone. Moulues, elles épaississent la sauce en petits grains, alors que l’ogbono la fait filer.
  en: It is the seed of a kind of melon or gourd. Ground, it thickens soup into soft curds, whereas ogbono makes it draw.

ogbono:
  questions:
    - What is ogbono?
    - Comment utiliser l’odika ?
    - Is ogbono a seed?
    - Odika et mangue sauvage, c’est pareil ?
  fr: C’est l’amande séchée de la mangue sauvage, appelée aussi odika. Moulue, elle épaissit la sauce et la rend filante.
  en: It is the dried seed of the wild bush mango, also called odika. Ground, it thickens soup and makes it draw.

cowpeas:
  questions:
    - C’est quoi le niébé ?
    - What are honey beans?
  fr: Le niébé est le haricot à œil noir d’Afrique de l’Ouest ; l’oloyin en est une variété brune et douce. Il cuit vite et sert aux accaras.
  en: Cowpeas are West Africa’s black-eyed beans; honey beans are a sweet brown variety. They cook quickly and are used for akara.

bambara_beans:
  questions:
    - C’est quoi le voandzou ?
    - How do I cook bambara beans?
  fr: C’est un pois rond qui mûrit sous terre. Sec, il doit tremper une nuit et cuire environ 2 h.
  en: It is a round pulse that ripens underground. Dried, it needs an overnight soak and about 2 h of cooking.

tiger_nuts:
  questions:
    - C’est quoi le souchet ?
    - How do I use tiger nuts?
    - Are tiger nuts nuts?
  fr: C’est un petit tubercule sucré, et non une noix. Trempé une nuit au frais, il se croque ou se mixe en boisson.
  en: It is a small sweet tuber, not a nut. Soaked overnight in the fridge, it is chewed or blended into a drink.

kuli_kuli:
  questions:
    - What is kuli-kuli?
    - Comment utiliser le kuli-kuli ?
  fr: C’est de la pâte d’arachide déshuilée puis frite. On la croque, ou on la pile pour les épices à grillade et les salades.
  en: It is peanut paste with the oil pressed out, then fried. It is eaten as a snack, or crushed for grilling spice and salads.

bitterleaf:
  questions:
    - What is bitter leaf?
    - Comment utiliser la vernonia ?
  fr: C’est la vernonia, la feuille amère du ndolé et de la soupe onugbu. On la lave longuement avant de la cuire.
  en: It is vernonia, the bitter green of ndolé and onugbu soup. It is washed at length before cooking.

eru_leaves:
  questions:
    - What is okazi?
    - C’est quoi les feuilles d’eru ?
    - Is okazi the same as afang?
    - Okok et fumbwa, c’est pareil ?
  fr: C’est le gnetum, une feuille de liane coriace appelée eru, okok, afang ou fumbwa. On la coupe en très fines lanières.
  en: It is gnetum, a tough vine leaf called eru, okok, afang or fumbwa. It is shredded very finely.

ugu:
  questions:
    - What is ugu?
    - C’est quoi l’ugu ?
  fr: L’ugu est la feuille d’une courge cannelée, douce et ferme. Le waterleaf est une feuille tendre et juteuse. Les deux cuisent en quelques minutes.
  en: Ugu is the mild, firm leaf of the fluted pumpkin. Waterleaf is a tender, juicy green. Both cook in a few minutes.

scent_leaf:
  questions:
    - What is scent leaf?
    - Comment utiliser l’efirin ?
  fr: C’est un basilic africain au parfum de girofle, appelé efirin ou nchanwu. Ajoutez-le à la fin de la cuisson.
  en: It is an African basil with a clove-like scent, called efirin or nchanwu. Add it at the end of cooking.

jute_leaves:
  questions:
    - What is ewedu?
    - C’est quoi la corète ?
    - Is ewedu the same as molokhia?
  fr: "C’est la feuille de jute, ou corète : ewedu, adémè, kplala ou mloukhiya. Elle donne une sauce verte et filante."
  en: "It is jute leaf: ewedu, ademe, kplala or molokhia. It makes a green sauce that draws."

cassava_leaves:
  questions:
    - C’est quoi le pondu ?
    - What are cassava leaves?
    - Différence entre saka-saka et pondu
  fr: Ce sont les feuilles de manioc pilées, appelées pondu, saka-saka ou ravitoto. Toxiques crues, elles doivent bouillir longtemps.
  en: They are pounded cassava leaves, called pondu, saka-saka or ravitoto. Toxic when raw, they need long boiling.

moringa:
  questions:
    - C’est quoi le moringa ?
    - How do I use moringa?
  fr: C’est un arbre dont les petites feuilles, appelées nébéday ou zogale, se cuisent en sauce ou en salade. Elles sont nourrissantes, mais ce n’est pas un médicament.
  en: It is a tree whose small leaves, called nebeday or zogale, are cooked for sauces and salads. They are nourishing, but not a medicine.

baobab:
  questions:
    - C’est quoi le bouye ?
    - C’est quoi le lalo ?
    - What is baobab?
  fr: Le bouye, ou pain de singe, est la pulpe acidulée du fruit du baobab, pour les jus. Le lalo, ou kuka, est sa feuille en poudre, qui lie couscous et sauces.
  en: Bouye is the tangy pulp of the baobab fruit, used for drinks. Lalo, or kuka, is its powdered leaf, which binds couscous and soups.

hibiscus:
  questions:
    - C’est quoi l’hibiscus ?
    - Difference between zobo and bissap
    - C’est quoi les fleurs de bissap ?
  fr: Bissap, zobo, sobolo et karkadé viennent de la même plante, l’hibiscus. Ses calices rouges s’infusent, et ses feuilles acides se cuisent en sauce.
  en: Bissap, zobo, sobolo and karkade come from the same plant, hibiscus. Its red calyces are brewed, and its sour leaves are cooked in sauces.

african_aubergine:
  questions:
    - What are garden eggs?
    - C’est quoi le jaxatu ?
  fr: C’est une petite aubergine africaine, blanche, verte ou rouge, plus ou moins amère. Elle se mijote entière ou s’écrase en sauce.
  en: It is a small African aubergine, white, green or red, and more or less bitter. It is simmered whole or mashed into sauce.

turkey_berry:
  questions:
    - C’est quoi le gnangnan ?
    - How do I use turkey berries?
  fr: Ce sont de petites baies vertes et amères, cousines de l’aubergine. On les cuit et on les écrase dans les sauces.
  en: They are small, bitter green berries related to aubergine. They are boiled and crushed into soups.

okra:
  questions:
    - C’est quoi le gombo ?
    - What is dried okra?
  fr: C’est un légume en forme de capsule verte, dont le mucilage lie les sauces. Séché et moulu, il se garde des mois.
  en: It is a green pod whose mucilage thickens sauces. Dried and ground, it keeps for months.

safou:
  questions:
    - C’est quoi le safou ?
    - Comment cuire le safou ?
    - Atanga et safou, c’est pareil ?
  fr: C’est un fruit violet d’Afrique centrale, à chair grasse et acidulée. Ramollissez-le quelques minutes sur la braise ou dans l’eau chaude.
  en: It is a purple Central African fruit with buttery, tangy flesh. Soften it for a few minutes over embers or in hot water.

saba_fruit:
  questions:
    - C’est quoi le madd ?
    - What is soursop?
  fr: Le madd, ou zaban, est un fruit sauvage très acidulé du Sahel. Le corossol est un gros fruit vert à pulpe blanche, dont on retire les pépins, toxiques.
  en: Madd, or zaban, is a very tart wild fruit of the Sahel. Soursop is a large green fruit with white pulp, whose toxic seeds must be removed.

wagashi:
  questions:
    - C’est quoi le wagashi ?
    - Comment cuire le wagashi ?
  fr: "C’est le fromage peul, au lait de vache. Il ne fond pas : ébouillantez-le, puis faites-le frire ou mijoter."
  en: "It is Fulani cheese, made from cow’s milk. It does not melt: boil it briefly, then fry or simmer it."

caterpillars:
  questions:
    - What are mopane worms?
    - Comment cuire les chenilles ?
  fr: Ce sont des chenilles comestibles séchées, riches en protéines. Faites-les tremper, bouillir, puis revenir. Elles peuvent faire réagir les personnes allergiques aux crustacés.
  en: They are dried edible caterpillars, rich in protein. Soak, boil, then fry them. People allergic to shellfish may react to them.

gluten_free_staples:
  questions:
    - Quelles céréales sont sans gluten ?
    - Which grains have gluten?
    - C’est quoi le gluten ?
    - Gluten in gari
    - Gluten in couscous
    - Gluten in rice
    - Gluten in maize
    - Gluten in cassava
    - Gluten in sorghum
    - Gluten in yam
    - Gluten in plantain
  fr: Le gluten est dans le blé, l’orge et le seigle, donc le couscous, la semoule et le pain. Riz, maïs, mil, sorgho, fonio, teff, manioc, igname et plantain n’en ont pas.
  en: Gluten is in wheat, barley and rye, and so in couscous, semolina and bread. Rice, maize, millet, sorghum, fonio, teff, cassava, yam and plantain have none.
