cassava_streaks:
  questions:
    - Des traits noirs dans le manioc
    - Black lines in cassava
    - Grey streaks inside
    - Des traits noirs dedans
    - Manioc noir à l’intérieur
    - Cassava has streaks
  fr: "Jetez un manioc strié de noir, de gris ou de bleu : il a commencé à se gâter. La chair doit être d’une couleur unie et sentir le frais. Il s’abîme en 2 à 3 jours, alors congelez-le épluché dès l’achat."
  en: "Discard cassava that is streaked black, grey or blue: it has started to spoil. The flesh should be one even colour and smell fresh. It spoils in 2 to 3 days, so peel and freeze it as soon as you buy it."

sweet_or_bitter_cassava:
  questions:
    - Distinguer le manioc doux de l’amer
    - Doux ou amer, comment on distingue ?
    - Tell bitter cassava from sweet
    - My cassava tastes bitter
  fr: "On ne les distingue pas sûrement à l’œil : demandez au vendeur du manioc doux, à bouillir, et ne le goûtez pas cru. S’il a un goût amer, recrachez et jetez-le, avec le plat. L’amertume signale beaucoup de cyanure, qu’une simple cuisson n’enlève pas."
  en: "You can’t tell them apart reliably by eye: ask the seller for sweet cassava, for boiling, and don’t taste it raw. If it tastes bitter, spit it out and discard it, along with the dish. Bitterness signals a lot of cyanide, which plain cooking does not remove."

cassava_leaves_safety:
  questions:
    - Feuilles de manioc mal cuites, c’est dangereux ?
    - Manger des feuilles de manioc crues
    - Are undercooked cassava leaves dangerous?
  fr: Crues ou mal cuites, elles sont toxiques, car elles libèrent du cyanure. Pilez-les, puis faites-les bouillir à découvert au moins 30 min, dans une pièce aérée. Faites de même avec les feuilles surgelées.
  en: Raw or undercooked, they are toxic, because they release cyanide. Pound them, then boil them uncovered for at least 30 min, in an airy room. Do the same with frozen ones.

yam_discoloured:
  questions:
    - Mon igname est rose
    - Yam turned pink when cut
    - Yam is brown inside
    - Taches dans l’igname
  fr: Une igname qui rosit ou brunit à l’air s’oxyde, et cela se mange sans danger. Retirez largement les parties déjà brunes à la coupe. Jetez-la si elle est molle, moisie ou sent l’aigre.
  en: Yam that turns pink or brown in the air is oxidising, and is safe to eat. Cut generously around any parts that were already brown when you opened it. Discard it if it is soft, mouldy or smells sour.

sprouted_tubers:
  questions:
    - My yam is sprouting
    - Sweet potatoes have sprouted
    - Igname germée
    - Patate douce germée
    - Sprouted cocoyam
    - Sprouted ginger
  fr: "Une igname, une patate douce, un taro ou du gingembre germés se mangent s’ils sont fermes et sans moisi. Ôtez les germes, épluchez et cuisinez-les sans tarder. La pomme de terre est un cas à part : ses germes et son vert sont toxiques."
  en: "Sprouted yam, sweet potato, cocoyam or ginger can be eaten if it is firm and free of mould. Remove the shoots, peel and use it soon. Ordinary potatoes are different: their sprouts and green parts are toxic."

onion_black_powder:
  questions:
    - Black powder on onions
    - Poudre noire sur les oignons
    - Black mould on onions
    - Taches noires sur l’oignon
  fr: C’est une moisissure, favorisée par la chaleur humide. Si elle ne touche que la peau d’un oignon ferme, ôtez les couches atteintes et une de plus, puis rincez. Jetez-le s’il est mou ou noir à l’intérieur.
  en: It is a mould that thrives in damp heat. If it is only on the skin of a firm onion, remove the affected layers and one more, then rinse. Discard the onion if it is soft or black inside.

blemished_produce:
  questions:
    - Tomates molles, on peut les utiliser ?
    - Can I use soft tomatoes?
    - Wrinkled peppers
    - Légumes ridés
    - Bruised fruit
    - Feuilles trouées par les insectes
    - Rotten tomatoes for stew
    - Tomates pourries pour la sauce
    - Manger des pommes de terre molles
  fr: "Un fruit ou un légume simplement ridé, un peu mou ou troué par un insecte se mange : lavez-le, parez-le et cuisinez-le aujourd’hui. Jetez ce qui est moisi, pourri, coule ou sent l’aigre. La cuisson ne détruit pas les toxines des moisissures."
  en: "Fruit or vegetables that are merely wrinkled, a little soft or nibbled by insects can be eaten: wash, trim and cook them today. Discard any that are mouldy, rotten, leaking or smell sour. Cooking does not destroy mould toxins."

worms_in_fruit:
  questions:
    - Worms in dates
    - Des larves dans les dattes
    - Des bêtes dans les dattes
    - Maggots in a mango
    - Asticots dans une mangue
    - Worms in fruit
    - A worm in my garden egg
    - Worms in vegetables
  fr: "Jetez les fruits habités, mais pas forcément tout le lot : ouvrez les autres un par un. Gardez ceux qui n’ont ni larve, ni poudre, ni moisi. Pour les fruits secs, 4 jours au congélateur arrêtent les insectes."
  en: "Discard the infested fruit, but not necessarily the whole batch: open the rest one by one. Keep those with no grubs, dust or mould. For dried fruit, 4 days in the freezer stops the insects."

dried_fish_insects:
  questions:
    - Des insectes dans le poisson fumé
    - Des bêtes dans le poisson séché
    - Beetles in dried fish
    - Insects in crayfish
  fr: Jetez un poisson séché qui porte des larves, tombe en poudre ou sent mauvais. Pour quelques insectes sur un poisson sain, brossez-le, congelez-le 4 jours, puis lavez-le et cuisez-le bien. N’y mettez jamais d’insecticide.
  en: Discard dried fish that has grubs, is crumbling to dust or smells bad. For a few insects on sound fish, brush it, freeze it for 4 days, then wash it and cook it well. Never put insecticide on it.

salt_fish_red:
  questions:
    - Taches rougeâtres sur le poisson salé
    - Red spots on salt fish
    - Pink patches on salted fish
    - Taches roses sur la morue
  fr: "Jetez-le : des taches roses ou rouges apparues sur un poisson salé viennent de microbes qui aiment le sel et le gâtent. Elles se forment à la chaleur et à l’humidité. Gardez le prochain bien emballé, au frigo."
  en: "Throw it away: pink or red patches that appear on salted fish come from salt-loving microbes that spoil it. They form in heat and damp. Keep the next piece well wrapped, in the fridge."

meat_cysts:
  questions:
    - Des kystes dans le foie
    - Kystes blancs
    - Cysts in the meat
    - White spots on liver
    - Points blancs dans la viande
    - Worms in meat
  fr: "Ne le mangez pas : des kystes ou des grains blancs peuvent être des parasites. Ne les percez pas et ne donnez jamais l’organe aux chiens ; brûlez-le ou enterrez-le profondément. Faites voir le reste de la viande à un vétérinaire avant de la cuisiner."
  en: "Don’t eat it: cysts or white grains can be parasites. Don’t pierce them, and never give the organ to dogs; burn it or bury it deep. Have a vet or meat inspector see the rest of the meat before you cook it."

burst_gall:
  questions:
    - The gall burst on the meat
    - Gall bladder burst
    - J’ai percé le fiel
    - De la bile sur la viande
    - Green patch on the liver
    - La bile a coulé
  fr: "La bile d’une volaille ou d’un mouton rend surtout amer : coupez les parties tachées de vert et rincez aussitôt le reste dans une bassine. Ne mangez jamais la vésicule, car celle de certains poissons est toxique. Une viande verdâtre qui sent mauvais est gâtée."
  en: "Bile from poultry or sheep mainly makes meat bitter: cut off the green-stained parts and rinse the rest at once in a bowl. Never eat the gall bladder, as that of some fish is toxic. Greenish meat that smells bad is spoiled."

maggots_on_meat:
  questions:
    - Maggots on meat
    - Asticots sur la viande
    - Une mouche a pondu sur la viande
    - Fly eggs on meat
  fr: Jetez tout morceau qui porte des œufs de mouche ou des asticots. Examinez les autres un par un, surtout dans les plis, et jetez ceux qui poissent ou sentent. Protégez toujours la viande sous une moustiquaire fine.
  en: Discard any piece with fly eggs or maggots on it. Check the others one by one, above all in the folds, and discard any that are tacky or smell. Always keep meat under fine netting.

egg_cracked:
  questions:
    - Can I use a cracked egg?
    - Un œuf fêlé
    - Coquille fissurée
  fr: "Jetez un œuf trouvé fêlé : des bactéries ont pu y entrer. Si vous venez de le fêler vous-même, cassez-le dans un pot propre, gardez-le au frigo et cuisez-le à cœur sous 2 jours."
  en: "Discard an egg that you find cracked: bacteria may have got in. If you have just cracked it yourself, break it into a clean tub, refrigerate it and cook it through within 2 days."
